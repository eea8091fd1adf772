import { formatDate } from '@hearthline/contracts/format';
import {
  externalIdSchema,
  shiftRecordSchema,
  type ShiftRecord,
} from '@hearthline/contracts/sync/records';
import { InvalidRowError } from '../../../infrastructure/imports/rows';
import {
  parseTable,
  type ParsedTable,
  type ParseRequest,
} from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import {
  FALSE_SPELLINGS,
  TRUE_SPELLINGS,
  type RowReader,
} from '../../../infrastructure/spreadsheet/row-reader';
import { normalizeHeader, type ColumnDefinition } from '../../../infrastructure/spreadsheet/table';
import { getZonedDate } from '../../../infrastructure/time-zones';
import { planShiftImport } from '../../scheduling/import/plan-shift-import';
import type { IncomingShift } from '../../scheduling/import/resolve-rows';
import type { Importer } from '../importer';
import {
  createReferenceColumns,
  readPersonReference,
  readRequiredReference,
  type ReferenceKey,
} from './person-columns';
import { readShiftTimes, TIME_COLUMNS, type TimeKey } from './shift-times';

const plainFieldsSchema = shiftRecordSchema
  .pick({
    billRateCents: true,
    hourlyRateCents: true,
    payerName: true,
    cancelled: true,
    clockInLatitude: true,
    clockInLongitude: true,
  })
  .extend({ externalId: externalIdSchema.nullish() });

type ShiftKey =
  keyof typeof plainFieldsSchema.shape | ReferenceKey<'client' | 'employee'> | TimeKey | 'status';

const COLUMNS: ColumnDefinition<ShiftKey>[] = [
  {
    key: 'externalId',
    label: 'Shift ID',
    headers: [
      'shift id',
      'schedule id',
      'visit id',
      'appointment id',
      'shift number',
      'visit number',
      'id',
    ],
  },
  ...createReferenceColumns('client'),
  ...createReferenceColumns('employee'),
  ...TIME_COLUMNS,
  {
    key: 'payerName',
    label: 'Payer',
    headers: [
      'payor',
      'payor name',
      'payer source',
      'pay source',
      'funding source',
      'contract',
      'contract name',
    ],
  },
  {
    key: 'cancelled',
    label: 'Cancelled',
    headers: ['canceled', 'is cancelled', 'is canceled', 'is deletion', 'is deleted', 'deleted'],
  },
  { key: 'status', label: 'Status', headers: ['shift status', 'visit status'] },
  {
    key: 'clockInLatitude',
    label: 'Clock-in latitude',
    headers: ['evv start latitude', 'check in latitude', 'clock in lat'],
  },
  {
    key: 'clockInLongitude',
    label: 'Clock-in longitude',
    headers: ['evv start longitude', 'check in longitude', 'clock in lng', 'clock in lon'],
  },
];

const AMOUNT_COLUMNS: ColumnDefinition<ShiftKey>[] = [
  {
    key: 'hourlyRateCents',
    label: 'Hourly rate',
    headers: [
      'hourly bill rate',
      'bill rate/hr',
      'bill rate per hour',
      'rate/hr',
      'rate/hour',
      'rate per hour',
    ],
  },
  {
    key: 'billRateCents',
    label: 'Amount per shift',
    headers: [
      'bill amount',
      'billed amount',
      'billable amount',
      'total amount',
      'amount',
      'visit rate',
      'shift rate',
      'flat rate',
      'charge',
    ],
  },
];

/** Systems use these for an hourly rate or for a whole shift, so the user must choose. */
const AMBIGUOUS_RATE_HEADERS = ['rate', 'billrate', 'billingrate'];

const CANCELLED_STATUS_PATTERN = /\b(cancel|delete|void)/i;

/** A shift's status follows from its facts, so a status column only says whether it is cancelled. */
function readCancelled(row: RowReader<ShiftKey>): boolean | undefined {
  const flag = row.getChoice('cancelled', [
    [true, [...TRUE_SPELLINGS, 'x', 'cancelled', 'canceled']],
    [false, FALSE_SPELLINGS],
  ]);
  const status = row.getText('status');
  if (flag === undefined && status === undefined) return undefined;
  return flag === true || CANCELLED_STATUS_PATTERN.test(status ?? '');
}

/** The error omits the cell's value: an admin without finance access can read a run's errors. */
function readAmountCents(
  row: RowReader<ShiftKey>,
  key: 'billRateCents' | 'hourlyRateCents',
): number | null | undefined {
  try {
    return row.getAmountCents(key);
  } catch (error) {
    if (!(error instanceof InvalidRowError)) throw error;
    throw new InvalidRowError(`${row.getHeader(key)} is not a number like 1,234.56`);
  }
}

function readRow(row: RowReader<ShiftKey>): IncomingShift {
  return {
    client: readRequiredReference(row, 'client'),
    employee: readPersonReference(row, 'employee'),
    ...readShiftTimes(row),
    ...row.validateValues(plainFieldsSchema, {
      externalId: row.getText('externalId'),
      billRateCents: readAmountCents(row, 'billRateCents'),
      hourlyRateCents: readAmountCents(row, 'hourlyRateCents'),
      payerName: row.getText('payerName'),
      cancelled: readCancelled(row),
      clockInLatitude: row.getNumber('clockInLatitude'),
      clockInLongitude: row.getNumber('clockInLongitude'),
    }),
  };
}

/** Only the user can notice a day-first file whose days are all 12 or lower. */
function describeDateRange(timestamps: number[], timezone: string): string {
  const [firstDate, lastDate] = [
    timestamps.reduce((a, b) => Math.min(a, b)),
    timestamps.reduce((a, b) => Math.max(a, b)),
  ].map((timestamp) => formatDate(getZonedDate(new Date(timestamp), timezone)));
  const range =
    firstDate === lastDate ? `are on ${firstDate}` : `run from ${firstDate} to ${lastDate}`;
  return `These shifts ${range}. If that’s wrong, save the dates as month/day/year.`;
}

function listNotices(
  { headers, fields, rows }: ParsedTable<IncomingShift>,
  { canWriteAmounts, timezone }: ParseRequest,
): string[] {
  const hasColumn = (keyPattern: RegExp): boolean =>
    fields.some(({ key, header }) => header && keyPattern.test(key));
  const rateHeader = headers.find((header) =>
    AMBIGUOUS_RATE_HEADERS.includes(normalizeHeader(header)),
  );
  const notices: string[] = [];
  if (!hasColumn(/^employee/))
    notices.push('No column is set as the employee, so new shifts will be open.');
  if (canWriteAmounts && rateHeader && !hasColumn(/Cents$/)) {
    notices.push(
      `“${rateHeader}” could be per hour or per shift, so it is left out. To import it, set it as the hourly rate or the amount per shift.`,
    );
  }
  const startTimestamps = rows.map((row) => row.values.startAt);
  if (rows.length > 0) notices.push(describeDateRange(startTimestamps, timezone));
  return notices;
}

async function parseShiftFile(request: ParseRequest): Promise<ParsedTable<IncomingShift>> {
  const table = await parseTable<ShiftKey, IncomingShift>(
    await readSheets(request.bytes),
    {
      columns: request.canWriteAmounts ? [...COLUMNS, ...AMOUNT_COLUMNS] : COLUMNS,
      requiredKeys: [['clientName', 'clientExternalId', 'clientLastName'], ['start'], ['end']],
      dateKeys: TIME_COLUMNS.map(({ key }) => key),
      readRow,
    },
    request,
  );
  return { ...table, notices: listNotices(table, request) };
}

function parseOptionalInstant(instant: string | null | undefined): number | null | undefined {
  return typeof instant === 'string' ? Date.parse(instant) : instant;
}

function toIncomingShift({
  clientExternalId,
  employeeExternalId,
  start,
  end,
  ...record
}: ShiftRecord): IncomingShift {
  return {
    ...record,
    client: { externalId: clientExternalId },
    employee:
      typeof employeeExternalId === 'string'
        ? { externalId: employeeExternalId }
        : employeeExternalId,
    startAt: Date.parse(start),
    endAt: Date.parse(end),
    clockInAt: parseOptionalInstant(record.clockInAt),
    clockOutAt: parseOptionalInstant(record.clockOutAt),
  };
}

export const shiftImporter: Importer<IncomingShift> = {
  kind: 'shifts',
  auditEntity: 'shift',
  parseFileTask: { name: 'parse_shifts', run: parseShiftFile },
  syncRecordSchema: shiftRecordSchema.transform(toIncomingShift),
  planImport: planShiftImport,
};
