import { addCalendarDays, countDaysBetween } from '@hearthline/contracts/calendar';
import { iterateBatches } from '../../infrastructure/batches';
import type { AgencyContext } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { ScheduledJob } from '../../infrastructure/jobs/jobs';
import { getZonedMinuteOfDay } from '../../infrastructure/time-zones';
import { notifyUsers, type NewNotification } from './notify-users';

const REMINDER_MINUTE_OF_DAY = 8 * 60;

/** A subject that is further past its due date, such as imported history, gets no reminder. */
export const MAX_REMINDER_OVERDUE_DAYS = 7;

/** A record that has a due date, with the notification to send if one of its reminders is due. */
export interface ReminderSubject extends Omit<NewNotification, 'userId'> {
  subjectId: string;
  dueDate: string;
  /** How many days before `dueDate` each reminder is sent. */
  reminderDays: readonly number[];
  userIds: readonly string[];
}

/** The latest reminder whose date has come. Earlier ones that were missed are skipped. */
function findDueReminderDay(subject: ReminderSubject, today: string): number | undefined {
  const daysLeft = countDaysBetween(today, subject.dueDate);
  const reachedDays = subject.reminderDays.filter((day) => day >= daysLeft);
  if (reachedDays.length === 0 || daysLeft < -MAX_REMINDER_OVERDUE_DAYS) return undefined;
  return Math.min(...reachedDays);
}

/** True for the first call on each of the agency's days. */
async function claimDailyRun(
  { database, today }: AgencyContext,
  jobName: string,
): Promise<boolean> {
  const run = await database
    .insertInto('reminderRuns')
    .values({ jobName, lastRunDate: today })
    .onConflict((conflict) =>
      conflict
        .columns(['agencyId', 'jobName'])
        .doUpdateSet({ lastRunDate: today })
        .where('reminderRuns.lastRunDate', '<>', today),
    )
    .returning('jobName')
    .executeTakeFirst();
  return run !== undefined;
}

/** Records the due reminders as sent, and returns the subject ids of those that were not yet. */
async function claimDueReminders(
  { database, today }: AgencyContext,
  subjects: ReminderSubject[],
): Promise<Set<string>> {
  const subjectsById = new Map(subjects.map((subject) => [subject.subjectId, subject]));
  const dueReminders = [...subjectsById.values()].flatMap((subject) => {
    const { subjectId, dueDate } = subject;
    const reminderDay = findDueReminderDay(subject, today);
    return reminderDay === undefined ? [] : { subjectId, dueDate, reminderDay };
  });

  const claimedIds = new Set<string>();
  for await (const batch of iterateBatches(dueReminders)) {
    const rows = await database
      .insertInto('sentReminders')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['agencyId', 'subjectId', 'dueDate'])
          .doUpdateSet((expression) => ({ reminderDay: expression.ref('excluded.reminderDay') }))
          .whereRef('excluded.reminderDay', '<', 'sentReminders.reminderDay'),
      )
      .returning('subjectId')
      .execute();
    for (const { subjectId } of rows) claimedIds.add(subjectId);
  }
  return claimedIds;
}

async function sendDueReminders(
  context: AgencyContext,
  subjects: ReminderSubject[],
): Promise<void> {
  const claimedIds = await claimDueReminders(context, subjects);
  const notifications = subjects
    .filter(({ subjectId }) => claimedIds.has(subjectId))
    .flatMap((subject) => [...new Set(subject.userIds)].map((userId) => ({ ...subject, userId })));
  await notifyUsers(context, notifications, { isReminder: true });
}

/**
 * Runs once a day: at 8 AM agency time, or as soon after as the server is up. `listSubjects` may
 * return a `subjectId` more than once, to give different users different text.
 */
export function createReminderJob(
  name: string,
  listSubjects: (context: AgencyContext) => Promise<ReminderSubject[]>,
): ScheduledJob {
  return {
    name,
    schedule: '*/15 * * * *',
    async run(scope) {
      if (getZonedMinuteOfDay(new Date(), scope.agency.timezone) < REMINDER_MINUTE_OF_DAY) return;
      await runAgencyTransaction(scope, async (context) => {
        if (!(await claimDailyRun(context, name))) return;
        await sendDueReminders(context, await listSubjects(context));
      });
    },
  };
}

export async function deleteExpiredReminders({ database, today }: AgencyContext): Promise<void> {
  await database
    .deleteFrom('sentReminders')
    .where('dueDate', '<', addCalendarDays(today, -MAX_REMINDER_OVERDUE_DAYS))
    .execute();
}
