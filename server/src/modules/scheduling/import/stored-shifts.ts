import type { ShiftTimes } from '@hearthline/contracts/scheduling/rules';
import { sql, type Selectable } from 'kysely';
import { iterateBatches } from '../../../infrastructure/batches';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import type { Shifts } from '../../../infrastructure/database/schema.generated';
import type { Coordinates } from '../../directory/person-index';

/** The fields that an import can write. */
export interface ShiftFields extends ShiftTimes {
  clientId: string;
  employeeId: string | null;
  payerId: string | null;
  startDate: string;
  clockInDistanceFeet: number | null;
  billRateCents: number | null;
  cancelled: boolean;
}

export type ImportedFields = Partial<ShiftFields & { clockInLocation: Coordinates | null }>;

export interface StoredShift extends ShiftFields {
  id: string;
  externalId: string | null;
  processedAt: string | null;
  /** Null for a shift that was never imported. `wasAbsent`: cancelled for missing from a file. */
  lastImported: (ImportedFields & { wasAbsent?: boolean }) | null;
}

function parseTimestamp(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

function toDate(timestamp: number | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

function toStoredShift({ cipher }: AgencyContext, row: Selectable<Shifts>): StoredShift {
  return {
    ...row,
    startAt: Date.parse(row.startAt),
    endAt: Date.parse(row.endAt),
    clockInAt: parseTimestamp(row.clockInAt),
    clockOutAt: parseTimestamp(row.clockOutAt),
    lastImported: row.lastImported && cipher.decryptJson(row.lastImported),
  };
}

interface StoredShiftFilter {
  dates: string[];
  /** Limits the shifts of `dates` to these clients. */
  clientIds: string[] | undefined;
  externalIds: string[];
}

/** The shifts that start on one of `dates`, for `clientIds` if given, or have one of `externalIds`. */
export async function loadStoredShifts(
  context: AgencyContext,
  { dates, clientIds, externalIds }: StoredShiftFilter,
): Promise<StoredShift[]> {
  const allShifts = context.database.selectFrom('shifts').selectAll();
  const rowsOnDates = await allShifts
    .where(sql<boolean>`start_date = any(${dates}::date[])`)
    .where(clientIds ? matchAnyId('clientId', clientIds) : sql<boolean>`true`)
    .orderBy('id')
    .execute();
  const loadedExternalIds = new Set(rowsOnDates.map((row) => row.externalId));
  const otherExternalIds = externalIds.filter((externalId) => !loadedExternalIds.has(externalId));
  const movedRows = await allShifts
    .where(sql<boolean>`external_id = any(${otherExternalIds}::text[])`)
    .execute();

  const shifts: StoredShift[] = [];
  for await (const batch of iterateBatches(rowsOnDates.concat(movedRows))) {
    shifts.push(...batch.map((row) => toStoredShift(context, row)));
  }
  return shifts;
}

export function saveStoredShifts(context: AgencyContext, shifts: StoredShift[]): Promise<void> {
  return upsertRows(context, 'shifts', shifts, (shift) => ({
    id: shift.id,
    externalId: shift.externalId,
    clientId: shift.clientId,
    employeeId: shift.employeeId,
    payerId: shift.payerId,
    startDate: shift.startDate,
    startAt: new Date(shift.startAt),
    endAt: new Date(shift.endAt),
    clockInAt: toDate(shift.clockInAt),
    clockOutAt: toDate(shift.clockOutAt),
    clockInDistanceFeet: shift.clockInDistanceFeet,
    billRateCents: shift.billRateCents,
    cancelled: shift.cancelled,
    processedAt: shift.processedAt,
    lastImported: context.cipher.encryptJson(shift.lastImported),
  }));
}
