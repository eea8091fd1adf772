import { getInstantDate } from '@hearthline/contracts/calendar';
import type { Shift, ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import type { Updateable } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import type { Shifts } from '../../infrastructure/database/schema.generated';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent, type AuditEntry } from '../audit/service';
import { refreshExceptions } from './exception-detection';
import { lockAgencyShifts } from './shift-lock';
import { getShiftDetail } from './shift-queries';

/** Takes the agency's shift lock and reads the shift under it. */
export async function lockShift(context: AgencyContext, shiftId: string): Promise<ShiftDetail> {
  await lockAgencyShifts(context);
  return getShiftDetail(context, shiftId);
}

/** Follows a write to shifts on `startDates`: audits it, refreshes exceptions and tells the phones. */
export async function recordShiftChange(
  context: AgencyContext,
  startDates: string[],
  auditEntry: Omit<AuditEntry, 'entity'>,
): Promise<void> {
  await recordAuditEvent(context, { ...auditEntry, entity: 'shift' });
  await refreshExceptions(context, startDates);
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
  await recordShiftChange(context, [getInstantDate(shift.start)], {
    ...auditEntry,
    entityId: shift.id,
  });
  return getShiftDetail(context, shift.id);
}
