import { randomUUID } from 'node:crypto';
import { findShiftTimeError } from '@hearthline/contracts/scheduling/rules';
import { getChangedFields, type RowOutcome } from '../../../infrastructure/imports/plans';
import { InvalidRowError } from '../../../infrastructure/imports/rows';
import type { ResolvedShift } from './resolve-rows';
import type { StoredShift } from './stored-shifts';

export interface ShiftChange {
  outcome: RowOutcome;
  previous: StoredShift;
  shift: StoredShift;
}

function createEmptyShift({
  fields: { clientId, startDate, startAt, endAt },
}: ResolvedShift): StoredShift {
  return {
    id: randomUUID(),
    externalId: null,
    clientId,
    employeeId: null,
    payerId: null,
    startDate,
    startAt,
    endAt,
    clockInAt: null,
    clockOutAt: null,
    clockInDistanceFeet: null,
    billRateCents: null,
    cancelled: false,
    processedAt: null,
    lastImported: null,
  };
}

/** Applies the fields that changed in the source since its last import. */
export function mergeShift(
  incoming: ResolvedShift,
  stored: StoredShift | undefined,
  now: Date,
): ShiftChange {
  const previous = stored ?? createEmptyShift(incoming);
  const { wasAbsent, ...lastImported } = previous.lastImported ?? { cancelled: false };
  const cancelled = incoming.fields.cancelled ?? (wasAbsent ? false : undefined);
  const changedFields = getChangedFields(lastImported, { ...incoming.fields, cancelled });
  // A measured distance is to where the client lived then; a later move must not change it.
  const isSameClockIn = !('clockInLocation' in changedFields || 'clientId' in changedFields);
  if (isSameClockIn && (previous.clockInDistanceFeet !== null || previous.processedAt)) {
    delete changedFields.clockInDistanceFeet;
  }
  const externalId = previous.externalId ?? incoming.externalId;
  if (Object.keys(changedFields).length === 0 && externalId === previous.externalId) {
    return { outcome: 'unchanged', previous, shift: previous };
  }

  if (previous.processedAt && Object.keys(getChangedFields(previous, changedFields)).length > 0) {
    throw new InvalidRowError('This shift is already processed, so it was not changed');
  }
  const shift = {
    ...previous,
    ...changedFields,
    externalId,
    lastImported: { ...lastImported, ...changedFields },
  };
  const timeError = findShiftTimeError(shift, now.getTime());
  if (timeError) throw new InvalidRowError(timeError);
  if (shift.clockInAt !== null && !shift.employeeId)
    throw new InvalidRowError('There is a clock-in but no employee');
  return { outcome: stored ? 'updated' : 'created', previous, shift };
}

export function cancelAbsentShift(previous: StoredShift): ShiftChange {
  const lastImported = { ...previous.lastImported, cancelled: true, wasAbsent: true };
  return { outcome: 'updated', previous, shift: { ...previous, cancelled: true, lastImported } };
}
