import { addCalendarDays } from '@hearthline/contracts/calendar';
import { describeExpiry } from '@hearthline/contracts/credentials/rules';
import { formatDate, formatEmployeeName } from '@hearthline/contracts/format';
import type { AgencyContext } from '../../infrastructure/context';
import { listRecipientIds } from '../notifications/recipients';
import {
  createReminderJob,
  MAX_REMINDER_OVERDUE_DAYS,
  type ReminderSubject,
} from '../notifications/reminders';

const ALERT_DAYS = [30, 7, 0];

async function listAlertSubjects(context: AgencyContext): Promise<ReminderSubject[]> {
  const { today } = context;
  const managerIds = await listRecipientIds(context, { permission: 'credentials.manage' });
  const credentials = await context.database
    .selectFrom('credentials')
    .innerJoin('employees', 'employees.id', 'credentials.employeeId')
    .leftJoin('users', (join) =>
      join.onRef('users.employeeId', '=', 'employees.id').on('users.active', '=', true),
    )
    .select(['credentials.id', 'type', 'expiresOn', 'name', 'discipline', 'users.id as holderId'])
    .where('isCurrent', '=', true)
    .where('employees.active', '=', true)
    .where('expiresOn', '>=', addCalendarDays(today, -MAX_REMINDER_OVERDUE_DAYS))
    .where('expiresOn', '<=', addCalendarDays(today, Math.max(...ALERT_DAYS)))
    .execute();

  return credentials.map(({ id, type, expiresOn, name, discipline, holderId }) => ({
    subjectId: id,
    dueDate: expiresOn,
    reminderDays: ALERT_DAYS,
    userIds: holderId ? [...managerIds, holderId] : managerIds,
    kind: 'credential_expiry',
    title: `${type} ${describeExpiry(expiresOn, today)}`,
    body: `${formatEmployeeName(name, discipline)} · ${formatDate(expiresOn)}`,
    path: `/credentials/${id}`,
  }));
}

export const expiryAlertJob = createReminderJob('send_credential_alerts', listAlertSubjects);
