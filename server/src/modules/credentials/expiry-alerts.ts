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

  return credentials.flatMap(({ id, type, expiresOn, name, discipline, holderId }) => {
    const subject = {
      subjectId: id,
      dueDate: expiresOn,
      reminderDays: ALERT_DAYS,
      title: `${type} ${describeExpiry(expiresOn, today)}`,
      body: `${formatEmployeeName(name, discipline)} · ${formatDate(expiresOn)}`,
      path: `/credentials/${id}`,
    };
    const otherManagerIds = managerIds.filter((managerId) => managerId !== holderId);
    return [
      { ...subject, kind: 'credential_expiry', userIds: otherManagerIds },
      { ...subject, kind: 'own_credential_expiry', userIds: holderId ? [holderId] : [] },
    ];
  });
}

export const expiryAlertJob = createReminderJob('send_credential_alerts', listAlertSubjects);
