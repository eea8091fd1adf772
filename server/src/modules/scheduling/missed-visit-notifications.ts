import { formatTime } from '@hearthline/contracts/format';
import { describeAssignee } from '@hearthline/contracts/scheduling/labels';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { notifyUsers } from '../notifications/notify-users';
import { listRecipientIds } from '../notifications/recipients';
import { queryShifts } from './shift-queries';

/** Tells the admins, once per shift, of each missed visit that started today or has not ended. */
export async function notifyMissedVisits(context: AgencyContext): Promise<void> {
  const { rows } = await sql<{ shiftId: string }>`
    update shift_exceptions set notified_at = ${context.now}
    from shifts
    where shifts.id = shift_id and type = 'missed_visit'
      and resolved_at is null and notified_at is null
      and (start_date = ${context.today} or end_at > ${context.now})
    returning shift_id
  `.execute(context.database);
  if (rows.length === 0) return;

  const shiftIds = rows.map(({ shiftId }) => shiftId);
  const shifts = await queryShifts(context, [matchAnyId('id', shiftIds)], shiftIds.length);
  const userIds = await listRecipientIds(context, { permission: 'shifts.manage' });
  const notifications = shifts.flatMap((shift) =>
    userIds.map((userId) => ({
      userId,
      kind: 'missed_visit' as const,
      title: `Missed visit: ${shift.clientName}`,
      body: `No clock-in from ${describeAssignee(shift)} for the ${formatTime(shift.start)} shift.`,
      path: `/shifts/${shift.id}`,
    })),
  );
  await notifyUsers(context, notifications);
}
