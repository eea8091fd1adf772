import { MAX_AMOUNT_CENTS } from '@hearthline/contracts/money';
import { computeBillRateCents } from '@hearthline/contracts/scheduling/rules';
import type { ShiftRecord } from '@hearthline/contracts/sync/records';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import { isPermitted, type AgencyContext } from '../../../infrastructure/context';
import {
  convertRows,
  InvalidRowError,
  quoteValue,
  type SourceRow,
} from '../../../infrastructure/imports/rows';
import { getZonedDate } from '../../../infrastructure/time-zones';
import {
  loadClientIndex,
  loadEmployeeIndex,
  toCoordinates,
  type Coordinates,
  type PersonReference,
} from '../../directory/person-index';
import type { PayerRegistry } from '../payers';
import type { ImportedFields, ShiftFields } from './stored-shifts';

const EARTH_RADIUS_FEET = 20_902_231;
/** Matching compares each pair of shifts that have the same client and start. */
const MAX_SHIFTS_PER_VISIT = 100;

type PlainRecordField =
  | 'billRateCents'
  | 'hourlyRateCents'
  | 'payerName'
  | 'cancelled'
  | 'clockInLatitude'
  | 'clockInLongitude';

/** A shift as a file or a sync gives it. Undefined changes nothing; null clears a value. */
export interface IncomingShift extends Pick<ShiftRecord, PlainRecordField> {
  externalId?: string | null;
  client: PersonReference;
  employee?: PersonReference | null;
  startAt: number;
  endAt: number;
  clockInAt?: number | null;
  clockOutAt?: number | null;
}

export interface ResolvedShift {
  externalId: string | null;
  fields: ImportedFields & Pick<ShiftFields, 'clientId' | 'startDate' | 'startAt' | 'endAt'>;
}

export function getVisitKey({ clientId, startAt }: { clientId: string; startAt: number }): string {
  return `${clientId} ${startAt}`;
}

/** The haversine formula. */
function computeDistanceFeet(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_FEET * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

function getBillRateCents({
  billRateCents,
  hourlyRateCents,
  startAt,
  endAt,
}: IncomingShift): number | null | undefined {
  if (typeof billRateCents === 'number' || hourlyRateCents === undefined) return billRateCents;
  if (hourlyRateCents === null) return null;
  const cents = computeBillRateCents(hourlyRateCents, endAt - startAt);
  if (cents > MAX_AMOUNT_CENTS)
    throw new InvalidRowError('The shift’s amount must not exceed $10 million');
  return cents;
}

/** Turns references into ids, an hourly rate into an amount, and coordinates into a distance. */
export async function resolveShiftRows(
  context: AgencyContext,
  payers: PayerRegistry,
  rows: SourceRow<IncomingShift>[],
  errors: RowError[],
): Promise<SourceRow<ResolvedShift>[]> {
  const clients = await loadClientIndex(
    context,
    rows.map(({ values }) => values.client),
  );
  const employees = await loadEmployeeIndex(
    context,
    rows.flatMap(({ values }) => values.employee ?? []),
  );
  const canWriteAmounts = isPermitted(context, 'revenue.read');
  const seenExternalIds = new Set<string | null>();
  const shiftCountsByVisit = new Map<string, number>();

  return convertRows(rows, errors, (shift) => {
    const { externalId = null, employee, startAt, endAt, clockInAt, clockOutAt, cancelled } = shift;
    if (externalId && seenExternalIds.has(externalId)) {
      throw new InvalidRowError(
        `Shift ID ${quoteValue(externalId)} is listed more than once. The first entry is used.`,
      );
    }
    const client = clients.resolveReference(shift.client);
    const clockInLocation = toCoordinates(shift.clockInLatitude, shift.clockInLongitude);
    const payerName = shift.payerName === '' ? null : shift.payerName;
    const fields = {
      clientId: client.id,
      employeeId: employee && employees.resolveReference(employee).id,
      payerId: payerName && payers.getPayerId(payerName),
      startDate: getZonedDate(new Date(startAt), context.agency.timezone),
      startAt,
      endAt,
      clockInAt,
      clockOutAt,
      clockInLocation,
      clockInDistanceFeet:
        clockInLocation && client.location && computeDistanceFeet(client.location, clockInLocation),
      billRateCents: canWriteAmounts ? getBillRateCents(shift) : undefined,
      cancelled,
    };
    const shiftCount = (shiftCountsByVisit.get(getVisitKey(fields)) ?? 0) + 1;
    if (shiftCount > MAX_SHIFTS_PER_VISIT) {
      throw new InvalidRowError(
        `More than ${MAX_SHIFTS_PER_VISIT} shifts have this client and start time`,
      );
    }
    shiftCountsByVisit.set(getVisitKey(fields), shiftCount);
    seenExternalIds.add(externalId);
    return { externalId, fields };
  });
}
