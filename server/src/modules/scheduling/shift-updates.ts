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

interface ChangedShift {
  id: string;
  startDate: string;
  employeeId: string | null;
  /** Defaults to `employeeId`. */
  previousEmployeeId?: string | null;
}

/** Follows a write to `shifts`: audits each, refreshes exceptions and tells the phones. */
export async function recordShiftChange(
  context: AgencyContext,
  shifts: ChangedShift[],
  auditEntry: Omit<AuditEntry, 'entity' | 'entityId'>,
): Promise<void> {
  await recordAuditEvents(
    context,
    shifts.map(({ id }) => ({ ...auditEntry, entity: 'shift', entityId: id })),
  );
  await refreshExceptions(
    context,
    shifts.map(({ startDate }) => startDate),
    shifts.flatMap(({ employeeId, previousEmployeeId = employeeId }) => [
      employeeId,
      previousEmployeeId,
    ]),
  );
  publishChange(context, 'shifts');
}

/** `shift` comes from `lockShift`. */
export async function updateShift(
  context: AgencyContext,
  shift: Shift,
  changes: Updateable<Shifts>,
  auditEntry: Omit<AuditEntry, 'entity' | 'entityId'>,
): Promise<ShiftDetail> {
  const updatedShift = await context.database
    .updateTable('shifts')
    .set(changes)
    .where('id', '=', shift.id)
    .returning(['id', 'startDate', 'employeeId'])
    .executeTakeFirstOrThrow();
  await recordShiftChange(
    context,
    [{ ...updatedShift, previousEmployeeId: shift.employeeId }],
    auditEntry,
  );
  return getShiftDetail(context, shift.id);
}
