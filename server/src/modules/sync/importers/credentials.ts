import { credentialFieldsSchema } from '@hearthline/contracts/credentials/schemas';
import { parseTable, type TableFormat } from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import type { RowReader } from '../../../infrastructure/spreadsheet/row-reader';
import { planCredentialImport, type IncomingCredential } from '../../credentials/credential-import';
import type { Importer } from '../importer';
import { createRosterColumns, readRosterName, type RosterKey } from './person-columns';

type CredentialKey = RosterKey | 'type' | 'number' | 'issuedOn' | 'expiresOn';

const CREDENTIAL_NOUNS = [
  'credential',
  'license',
  'certification',
  'certificate',
  'cert',
  'document',
];

/** Excel saves a long number as 1.23457E+11, which has lost its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

function combineNouns(suffixes: string[]): string[] {
  return suffixes.flatMap((suffix) => CREDENTIAL_NOUNS.map((noun) => `${noun} ${suffix}`));
}

function readRow(row: RowReader<CredentialKey>): IncomingCredential {
  const externalId = row.getText('externalId');
  const name = externalId ? null : readRosterName(row);
  const number = row.getText('number');
  if (number && SCIENTIFIC_NOTATION_PATTERN.test(number)) {
    throw row.createError('number', 'was shortened by the spreadsheet. Format the column as text.');
  }
  return {
    employee: { externalId, name, isFromSpreadsheet: true },
    ...row.validateValues(credentialFieldsSchema, {
      type: row.requireValue('type', row.getText('type')),
      number,
      issuedOn: row.getDate('issuedOn'),
      expiresOn: row.requireValue('expiresOn', row.getDate('expiresOn')),
    }),
  };
}

// In a list of credentials, a column headed "ID" or "Code" can be the credential's own.
const employeeColumns = createRosterColumns('employee').map((column) =>
  column.key === 'externalId'
    ? {
        ...column,
        label: 'Employee ID',
        headers: column.headers.filter((header) => !['id', 'code'].includes(header)),
      }
    : column,
);

const format: TableFormat<CredentialKey, IncomingCredential> = {
  columns: [
    ...employeeColumns,
    {
      key: 'type',
      label: 'Type',
      headers: [
        ...combineNouns(['name', 'type', '']),
        'compliance item',
        'requirement',
        'type',
        'item',
      ],
    },
    { key: 'number', label: 'Number', headers: combineNouns(['number', 'no']) },
    {
      key: 'issuedOn',
      label: 'Issue date',
      headers: [
        'issue date',
        'date issued',
        'issued',
        'effective date',
        'date completed',
        'completion date',
        'completed',
      ],
    },
    {
      key: 'expiresOn',
      label: 'Expiry date',
      headers: [
        'expiry date',
        'expiration date',
        'exp date',
        'expiration',
        'expiry',
        'expires',
        'expires on',
        'valid until',
        'valid through',
        'renewal date',
        'due date',
      ],
    },
  ],
  requiredKeys: [['name', 'externalId', 'lastName'], ['type'], ['expiresOn']],
  dateKeys: ['issuedOn', 'expiresOn'],
  readRow,
};

export const credentialImporter: Importer<IncomingCredential> = {
  kind: 'credentials',
  auditEntity: 'credential',
  parseFileTask: {
    name: 'parse_credentials',
    run: async (request) => parseTable(await readSheets(request.bytes), format, request),
  },
  planImport: planCredentialImport,
};
