import { addCalendarDays, countDaysBetween } from '@hearthline/contracts/calendar';
import { describeDaysLeft } from '@hearthline/contracts/compliance/rules';
import { formatDate } from '@hearthline/contracts/format';
import { sql } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import type { ScheduledJob } from '../../../infrastructure/jobs/jobs';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvents } from '../../audit/service';
import { listRecipientIds } from '../../notifications/recipients';
import {
  createReminderJob,
  MAX_REMINDER_OVERDUE_DAYS,
  type ReminderSubject,
} from '../../notifications/reminders';
import { listEligibleOwnerIds } from './owners';
import { IS_PENDING, matchStatus, queryObligations } from './queries';

/** Every obligation has one more reminder, on the morning after its due date. */
const OVERDUE_REMINDER_DAY = -1;

async function markOverdueObligations(context: AgencyContext): Promise<void> {
  const rows = await context.database
    .updateTable('obligations')
    .set({ status: 'overdue' })
    .where(matchStatus('overdue', context.today))
    .where('status', '=', 'open')
    .returning(['id', 'dueDate'])
    .execute();
  await recordAuditEvents(
    context,
    rows.map(({ id, dueDate }) => ({
      action: 'update',
      entity: 'obligation',
      entityId: id,
      details: { dueDate, oldStatus: 'open', newStatus: 'overdue' },
    })),
  );
  if (rows.length > 0) publishChange(context, 'obligations');
}

/** The agency's owners get the reminders of someone who has left or changed role. */
async function listReminderSubjects(context: AgencyContext): Promise<ReminderSubject[]> {
  const obligations = await queryObligations(context, [
    IS_PENDING,
    sql`obligations.due_date >= ${addCalendarDays(context.today, -MAX_REMINDER_OVERDUE_DAYS)}`,
  ]);
  const eligibleIds = await listEligibleOwnerIds(context);
  const agencyOwnerIds = await listRecipientIds(context, { role: 'owner' });
  return obligations.map(({ id, title, dueDate, reminderDays, ownerId }) => ({
    subjectId: id,
    dueDate,
    reminderDays: [...reminderDays, OVERDUE_REMINDER_DAY],
    userIds: eligibleIds.includes(ownerId) ? [ownerId] : agencyOwnerIds,
    kind: 'obligation_reminder',
    title,
    body: `${describeDaysLeft(countDaysBetween(context.today, dueDate))} · ${formatDate(dueDate)}`,
    path: `/obligations/${id}`,
  }));
}

export const obligationJobs: ScheduledJob[] = [
  {
    name: 'mark_overdue_obligations',
    // Hourly, so that a run follows midnight in every agency's time zone.
    schedule: '1 * * * *',
    run: (scope) => runAgencyTransaction(scope, markOverdueObligations),
  },
  createReminderJob('send_obligation_reminders', listReminderSubjects),
];
