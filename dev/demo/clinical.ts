import type { AgencyContext, AgencyScope } from '@hearthline/server/infrastructure/context';
import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { planNoteImport } from '@hearthline/server/modules/clinical/notes/note-import';
import { hasDueNotes } from '@hearthline/server/modules/clinical/scoring/claims';
import { scoreBacklogJob } from '@hearthline/server/modules/clinical/scoring/jobs';
import { addMinutes, subDays, subHours } from 'date-fns';
import { sql } from 'kysely';
import { composeRoutineNote, PAST_EVENTS, RECENT_NOTES, type DemoNote } from './clinical-notes';
import { DEMO_AGENCY, TEST_LOGINS } from './logins';
import { DEMO_CLIENTS, DEMO_NURSES } from './people';
import { getCyclicItem, getSeededFraction, getSeededInteger } from './random';

const ROUTINE_NOTE_COUNT = 84;
const PAST_EVENT_AGE_DAYS = [8, 12, 17, 22, 26, 31, 34, 38, 43, 46, 50, 53];
/** A note that arrives this late opens its alert without a push. */
const PAST_EVENT_DELAY_HOURS = 73;

function createRoutineNote(index: number): DemoNote {
  // Weak notes were more common in earlier weeks.
  const isWeak =
    index > 24 && getSeededFraction(`weak note ${index}`) < index / (3 * ROUTINE_NOTE_COUNT);
  return {
    clientName: getCyclicItem(DEMO_CLIENTS, index + 10).name,
    employeeName: getCyclicItem(DEMO_NURSES, index).name,
    ageHours: 24 * Math.floor(index / 1.5) + 1 + 3 * getSeededFraction(`note time ${index}`),
    text: isWeak
      ? 'Alert, denies pain. BP 130/78. Filled pill planner. Continue POC.'
      : composeRoutineNote(index),
  };
}

async function importNotes(context: AgencyContext, notes: DemoNote[]): Promise<void> {
  const rows = notes.map(({ clientName, employeeName, ageHours, text }, rowNumber) => ({
    rowNumber,
    values: {
      client: { name: clientName },
      employee: { name: employeeName },
      text,
      writtenAt: subHours(context.now, ageHours).getTime(),
      hasTime: true,
    },
  }));
  await (await planNoteImport(context, rows)).apply();
}

async function seedPastEvents(context: AgencyContext, donId: string): Promise<void> {
  for (const [index, ageDays] of PAST_EVENT_AGE_DAYS.entries()) {
    const { sentence, actionTaken } = getCyclicItem(PAST_EVENTS, index);
    const note = createRoutineNote(2 * index + 1);
    const now = subHours(context.now, 24 * ageDays - PAST_EVENT_DELAY_HOURS);
    const text = `${sentence} Dr. Patel notified. ${composeRoutineNote(index)}`;
    await importNotes({ ...context, now }, [{ ...note, text, ageHours: PAST_EVENT_DELAY_HOURS }]);
    await context.database
      .updateTable('clinicalAlerts')
      .set({
        closedAt: addMinutes(now, 5 * ageDays + getSeededInteger(`acknowledged ${index}`, 20, 90)),
        acknowledgedBy: donId,
        actionTaken: context.cipher.encryptText(actionTaken),
      })
      .where('closedAt', 'is', null)
      .execute();
  }
}

export async function seedClinical(dependencies: Dependencies): Promise<void> {
  const scope: AgencyScope = {
    dependencies,
    agency: DEMO_AGENCY,
    actor: { type: 'job', name: scoreBacklogJob.name },
  };
  const donId = await runAgencyTransaction(scope, async (context) => {
    const don = await context.database
      .selectFrom('users')
      .select('id')
      .where('email', '=', TEST_LOGINS.don.email)
      .executeTakeFirstOrThrow();
    await seedPastEvents(context, don.id);
    const routineNotes = Array.from({ length: ROUTINE_NOTE_COUNT }, (_value, index) =>
      createRoutineNote(index),
    );
    await importNotes(context, [...routineNotes, ...RECENT_NOTES]);
    return don.id;
  });
  while (await runAgencyTransaction(scope, hasDueNotes)) await scoreBacklogJob.run(scope, null);

  await runAgencyTransaction(scope, ({ database, now }) =>
    database
      .updateTable('notes')
      .set({
        status: 'reviewed',
        reviewedBy: donId,
        reviewedAt: sql`written_at + interval '1 day'`,
      })
      .where('writtenAt', '<', subDays(now, 6).toISOString())
      .execute(),
  );
}
