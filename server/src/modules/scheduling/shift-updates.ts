import { getInstantDate } from '@hearthline/contracts/calendar';
import type { Shift, ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import type { Updateable } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import type { Shifts } from '../../infrastructure/database/schema.generated';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvents, type AuditEntry } from '../audit/service';
import { refreshExceptions } from './exception-detection';
import { lockAgencyShifts } from './shift-lock';
import { getShiftDetail } from './shift-queries';

/** Takes the agency's shift lock and reads the shift under it. */
export async function lockShift(context: AgencyContext, shiftId: string): Promise<ShiftDetail> {
  await lockAgencyShifts(context);
  return getShiftDetail(context, shiftId);
}

/** Follows a write to `shifts`: audits each, refreshes exceptions and tells the phones. */
export async function recordShiftChange(
  context: AgencyContext,
  shifts: { id: string; startDate: string }[],
  auditEntry: Omit<AuditEntry, 'entity' | 'entityId'>,
): Promise<void> {
  await recordAuditEvents(
    context,
    shifts.map(({ id }) => ({ ...auditEntry, entity: 'shift', entityId: id })),
  );
  await refreshExceptions(
    context,
    shifts.map(({ startDate }) => startDate),
  );
  await publishChange(context, 'shifts');
}

/** `shift` comes from `lockShift`. */
export async function updateShift(
  context: AgencyContext,
  shift: Shift,
  changes: Updateable<Shifts>,
  auditEntry: Omit<AuditEntry, 'entity' | 'entityId'>,
): Promise<ShiftDetail> {
  await context.database.updateTable('shifts').set(changes).where('id', '=', shift.id).execute();
  await recordShiftChange(
    context,
    [{ id: shift.id, startDate: getInstantDate(shift.start) }],
    auditEntry,
  );
  return getShiftDetail(context, shift.id);
}
