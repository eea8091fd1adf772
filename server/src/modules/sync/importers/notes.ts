import { noteRecordSchema, type NoteRecord } from '@hearthline/contracts/clinical/schemas';
import { externalIdSchema } from '@hearthline/contracts/sync/records';
import {
  parseTable,
  type ParsedTable,
  type ParseRequest,
} from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import type { RowReader } from '../../../infrastructure/spreadsheet/row-reader';
import type { ColumnDefinition } from '../../../infrastructure/spreadsheet/table';
import { planNoteImport, type IncomingNote } from '../../clinical/notes/note-import';
import type { Importer } from '../importer';
import { createReferenceColumns, readRequiredReference, type ReferenceKey } from './person-columns';

type NoteKey = 'externalId' | ReferenceKey<'client' | 'employee'> | 'writtenAt' | 'time' | 'text';

const AUTHOR_HEADERS = ['author', 'written by', 'signed by', 'documented by', 'created by'];

const COLUMNS: ColumnDefinition<NoteKey>[] = [
  { key: 'externalId', label: 'Note ID', headers: ['note id', 'note number', 'document id', 'id'] },
  ...createReferenceColumns('client'),
  ...createReferenceColumns('employee').map((column) =>
    column.key === 'employeeName'
      ? { ...column, headers: [...column.headers, ...AUTHOR_HEADERS] }
      : column,
  ),
  {
    key: 'writtenAt',
    label: 'Date',
    headers: [
      'note date',
      'visit date',
      'date of service',
      'service date',
      'date time',
      'date',
      'signed at',
      'created at',
      'timestamp',
    ],
  },
  {
    key: 'time',
    label: 'Time',
    headers: ['note time', 'visit time', 'time', 'start time', 'time in'],
  },
  {
    key: 'text',
    label: 'Note text',
    headers: [
      'note text',
      'narrative',
      'visit note',
      'visit notes',
      'nursing note',
      'progress note',
      'care note',
      'care notes',
      'note',
      'notes',
      'documentation',
      'comments',
    ],
  },
];

const plainFieldsSchema = noteRecordSchema
  .pick({ text: true })
  .extend({ externalId: externalIdSchema.nullish() });

/** A date without a time is read as the start of that day. */
function readWrittenAt(row: RowReader<NoteKey>): Pick<IncomingNote, 'writtenAt' | 'hasTime'> {
  const dateParts = row.requireValue('writtenAt', row.getDateTimeParts('writtenAt'));
  const timeParts = (dateParts.minuteOfDay ? undefined : row.getDateTimeParts('time')) ?? dateParts;
  const { minuteOfDay = 0, offsetMinutes } = timeParts;
  return {
    writtenAt: row.resolveTimestamp('writtenAt', {
      date: dateParts.date,
      minuteOfDay,
      offsetMinutes,
    }),
    hasTime: minuteOfDay > 0,
  };
}

function readRow(row: RowReader<NoteKey>): IncomingNote {
  return {
    client: readRequiredReference(row, 'client'),
    employee: readRequiredReference(row, 'employee'),
    ...readWrittenAt(row),
    ...row.validateValues(plainFieldsSchema, {
      externalId: row.getText('externalId'),
      text: row.requireValue('text', row.getMultilineText('text')),
    }),
  };
}

async function parseNoteFile(request: ParseRequest): Promise<ParsedTable<IncomingNote>> {
  return parseTable<NoteKey, IncomingNote>(
    await readSheets(request.bytes),
    {
      columns: COLUMNS,
      requiredKeys: [
        ['clientName', 'clientExternalId', 'clientLastName'],
        ['employeeName', 'employeeExternalId', 'employeeLastName'],
        ['writtenAt'],
        ['text'],
      ],
      dateKeys: ['writtenAt'],
      readRow,
    },
    request,
  );
}

function toIncomingNote({
  clientExternalId,
  employeeExternalId,
  writtenAt,
  ...record
}: NoteRecord): IncomingNote {
  return {
    ...record,
    client: { externalId: clientExternalId },
    employee: { externalId: employeeExternalId },
    writtenAt: Date.parse(writtenAt),
    hasTime: true,
  };
}

export const noteImporter: Importer<IncomingNote> = {
  kind: 'notes',
  auditEntity: 'note',
  parseFileTask: { name: 'parse_notes', run: parseNoteFile },
  syncRecordSchema: noteRecordSchema.transform(toIncomingNote),
  planImport: planNoteImport,
};
