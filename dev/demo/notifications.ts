import { formatTime } from '@hearthline/contracts/format';
import type { UserContext } from '@hearthline/server/infrastructure/context';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { generateToken, hashToken } from '@hearthline/server/infrastructure/encryption/tokens';
import { createJobScope } from '@hearthline/server/infrastructure/jobs/runner';
import { SERVER_MODULES } from '@hearthline/server/modules/registry';
import { addHours, subDays, subHours } from 'date-fns';
import { sql } from 'kysely';
import { DEMO_AGENCY, TEST_LOGINS } from './logins';
import { runAsUser } from './users';

const PAST_MISSED_VISIT_COUNT = 4;
const REMINDER_JOB_NAMES = ['send_credential_alerts', 'send_obligation_reminders'];

async function seedPastMissedVisits({ database, cipher, now, user }: UserContext): Promise<void> {
  const shifts = await database
    .selectFrom('shiftExceptions')
    .innerJoin('shifts', 'shifts.id', 'shiftExceptions.shiftId')
    .innerJoin('clients', 'clients.id', 'shifts.clientId')
    .select(['shifts.id', 'shifts.startAt', 'clients.name'])
    .where('shiftExceptions.type', '=', 'missed_visit')
    .where('shifts.startAt', '<', subDays(now, 1).toISOString())
    .orderBy('shifts.startAt', 'desc')
    .limit(PAST_MISSED_VISIT_COUNT)
    .execute();
  for (const { id, startAt, name } of shifts) {
    await database
      .insertInto('notifications')
      .values({
        userId: user.id,
        kind: 'missed_visit',
        title: cipher.encryptText(`Missed visit: ${cipher.decryptText(name)}`),
        body: cipher.encryptText(`No clock-in for the ${formatTime(startAt)} shift.`),
        path: `/shifts/${id}`,
        createdAt: addHours(startAt, 1),
        readAt: addHours(startAt, 2),
      })
      .execute();
  }
}

async function seedOtherDevice({ database, cipher, now, user }: UserContext): Promise<void> {
  await database
    .insertInto('devices')
    .values({
      id: sql`gen_random_uuid()`,
      userId: user.id,
      tokenHash: hashToken(generateToken()),
      name: cipher.encryptText('Pixel 9'),
      lastSeenAt: subHours(now, 75),
    })
    .execute();
}

export async function seedNotifications(dependencies: Dependencies): Promise<void> {
  await runAsUser(dependencies, TEST_LOGINS.owner, seedOtherDevice);
  await runAsUser(dependencies, TEST_LOGINS.owner, seedPastMissedVisits);
  await runAsUser(dependencies, TEST_LOGINS.admin, seedPastMissedVisits);
  const scheduledJobs = SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? []);
  for (const job of scheduledJobs.filter(({ name }) => REMINDER_JOB_NAMES.includes(name))) {
    await job.run(createJobScope(dependencies, DEMO_AGENCY, job.name));
  }
}
