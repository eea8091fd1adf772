import { employeeRecordSchema, externalIdSchema } from '@hearthline/contracts/sync/records';
import { parseTable, type TableFormat } from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import { FALSE_SPELLINGS, TRUE_SPELLINGS } from '../../../infrastructure/spreadsheet/row-reader';
import { planEmployeeImport, type IncomingEmployee } from '../../directory/employee-import';
import type { Importer } from '../importer';
import {
  combineHeaders,
  createRosterColumns,
  readRosterName,
  type RosterKey,
} from './person-columns';

const ACTIVE_CHOICES: [boolean, string[]][] = [
  [true, ['active', 'a', 'current', 'employed', ...TRUE_SPELLINGS]],
  [
    false,
    [
      'inactive',
      'i',
      'terminated',
      'resigned',
      'former',
      'on leave',
      'leave',
      'hold',
      'on hold',
      'suspended',
      ...FALSE_SPELLINGS,
    ],
  ],
];

const rowSchema = employeeRecordSchema.extend({ externalId: externalIdSchema.nullish() });

const format: TableFormat<
  RosterKey | 'discipline' | 'phone' | 'email' | 'active',
  IncomingEmployee
> = {
  columns: [
    ...createRosterColumns('employee'),
    {
      key: 'discipline',
      label: 'Discipline',
      headers: [
        'discipline',
        'job title',
        'position',
        'role',
        'title',
        'certification',
        'license type',
        ...combineHeaders('employee', ['type']),
      ],
    },
    {
      key: 'phone',
      label: 'Phone',
      headers: [
        'mobile phone',
        'cell phone',
        'mobile',
        'cell',
        'mobile number',
        'phone',
        'phone number',
        'primary phone',
        'telephone',
        'home phone',
      ],
    },
    { key: 'email', label: 'Email', headers: ['work email', 'email address'] },
    {
      key: 'active',
      label: 'Status',
      headers: [...combineHeaders('employee', ['status']), 'is active'],
    },
  ],
  requiredKeys: [['name', 'lastName'], ['discipline']],
  readRow: (row) =>
    row.validateValues(rowSchema, {
      externalId: row.getText('externalId'),
      name: readRosterName(row),
      discipline: row.requireValue('discipline', row.getText('discipline')),
      phone: row.getText('phone'),
      email: row.getText('email'),
      active: row.getChoice('active', ACTIVE_CHOICES) ?? undefined,
    }),
};

export const employeeImporter: Importer<IncomingEmployee> = {
  kind: 'employees',
  auditEntity: 'employee',
  parseFileTask: {
    name: 'parse_employees',
    run: async (request) => parseTable(await readSheets(request.bytes), format, request),
  },
  syncRecordSchema: employeeRecordSchema,
  planImport: planEmployeeImport,
};
