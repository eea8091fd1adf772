import {
  MINUTES_PER_DAY,
  type AvailabilityBlock,
} from '@hearthline/contracts/scheduling/availability';
import { availabilityRecordSchema } from '@hearthline/contracts/sync/records';
import { InvalidRowError } from '../../../infrastructure/imports/rows';
import { parseTable, type TableFormat } from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import type { RowReader } from '../../../infrastructure/spreadsheet/row-reader';
import { parseWeekdays } from '../../../infrastructure/spreadsheet/weekday-text';
import {
  planAvailabilityImport,
  type IncomingAvailability,
} from '../../scheduling/availability/plan-import';
import type { Importer } from '../importer';
import { createRosterColumns, readRosterName, type RosterKey } from './person-columns';
import { isEndOnNextDay } from './shift-times';

type AvailabilityKey = RosterKey | 'weekday' | 'start' | 'end' | 'startMin' | 'endMin';
type AvailabilityRow = RowReader<AvailabilityKey>;

function readMinute(row: AvailabilityRow, key: 'start' | 'end'): number {
  if (!row.getHeader(key)) return row.requireValue(`${key}Min`, row.getNumber(`${key}Min`));
  const { minuteOfDay } = row.requireValue(key, row.getDateTimeParts(key));
  if (minuteOfDay === undefined) throw row.createError(key, 'has no time of day');
  return Math.round(minuteOfDay);
}

function readBlocks(row: AvailabilityRow): AvailabilityBlock[] {
  const weekdays = parseWeekdays(row.requireValue('weekday', row.getText('weekday')));
  if (!weekdays) throw row.createError('weekday', 'is not a day like Monday, Mon-Fri or Sat, Sun');

  const startMin = readMinute(row, 'start');
  const statedEndMin = readMinute(row, 'end');
  // Both 12:00 AM and 11:59 PM are written for the end of the day.
  const endMin = [0, MINUTES_PER_DAY - 1].includes(statedEndMin) ? MINUTES_PER_DAY : statedEndMin;
  if (endMin === startMin) throw new InvalidRowError('The end is the same as the start');
  if (!isEndOnNextDay(row, startMin, endMin)) {
    return weekdays.map((weekday) => ({ weekday, startMin, endMin }));
  }
  return weekdays.flatMap((weekday) => [
    { weekday, startMin, endMin: MINUTES_PER_DAY },
    { weekday: (weekday + 1) % 7, startMin: 0, endMin },
  ]);
}

function readRow(row: AvailabilityRow): IncomingAvailability {
  const externalId = row.getText('externalId');
  const employee = {
    externalId,
    name: externalId ? null : readRosterName(row),
    isFromSpreadsheet: true,
  };
  try {
    return { employee, blocks: readBlocks(row) };
  } catch (error) {
    if (!(error instanceof InvalidRowError)) throw error;
    return { employee, blocks: [], errorMessage: error.message };
  }
}

const format: TableFormat<AvailabilityKey, IncomingAvailability> = {
  columns: [
    ...createRosterColumns('employee'),
    {
      key: 'weekday',
      label: 'Weekday',
      headers: ['day of week', 'day of the week', 'day', 'days', 'weekdays', 'days available'],
    },
    {
      key: 'start',
      label: 'Start',
      headers: ['start time', 'available from', 'from', 'from time', 'begin'],
    },
    {
      key: 'end',
      label: 'End',
      headers: ['end time', 'available to', 'available until', 'to', 'to time', 'until'],
    },
    { key: 'startMin', label: 'Start, in minutes after midnight', headers: [] },
    { key: 'endMin', label: 'End, in minutes after midnight', headers: [] },
  ],
  requiredKeys: [
    ['name', 'externalId', 'lastName'],
    ['weekday'],
    ['start', 'startMin'],
    ['end', 'endMin'],
  ],
  readRow,
};

export const availabilityImporter: Importer<IncomingAvailability> = {
  kind: 'availability',
  auditEntity: 'availability',
  parseFileTask: {
    name: 'parse_availability',
    run: async (request) => parseTable(await readSheets(request.bytes), format, request),
  },
  syncRecordSchema: availabilityRecordSchema.transform(({ employeeExternalId, ...block }) => ({
    employee: { externalId: employeeExternalId },
    blocks: [block],
  })),
  planImport: planAvailabilityImport,
};
