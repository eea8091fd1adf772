import { clientRecordSchema, externalIdSchema } from '@hearthline/contracts/sync/records';
import type { z } from 'zod';
import { parseTable, type TableFormat } from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import { FALSE_SPELLINGS, TRUE_SPELLINGS } from '../../../infrastructure/spreadsheet/row-reader';
import { planClientImport, type IncomingClient } from '../../directory/client-import';
import { toCoordinates } from '../../directory/person-index';
import type { Importer } from '../importer';
import {
  combineHeaders,
  createRosterColumns,
  readRosterName,
  type RosterKey,
} from './person-columns';

const STATUS_CHOICES: [string, string[]][] = [
  [
    'active',
    ['active', 'a', 'current', 'admitted', 'hold', 'on hold', 'hospitalized', ...TRUE_SPELLINGS],
  ],
  [
    'discharged',
    ['discharged', 'd', 'dc', 'inactive', 'deceased', 'closed', 'former', ...FALSE_SPELLINGS],
  ],
];

const rowSchema = clientRecordSchema.extend({ externalId: externalIdSchema.nullish() });

export function toIncomingClient({
  externalId,
  name,
  status,
  latitude,
  longitude,
}: z.output<typeof rowSchema>): IncomingClient {
  return {
    externalId,
    name,
    active: status && status === 'active',
    location: toCoordinates(latitude, longitude),
  };
}

const format: TableFormat<RosterKey | 'status' | 'latitude' | 'longitude', IncomingClient> = {
  columns: [
    ...createRosterColumns('client'),
    {
      key: 'status',
      label: 'Status',
      headers: [...combineHeaders('client', ['status']), 'status', 'active', 'is active'],
    },
    { key: 'latitude', label: 'Latitude', headers: ['lat', 'home latitude'] },
    { key: 'longitude', label: 'Longitude', headers: ['lon', 'lng', 'long', 'home longitude'] },
  ],
  requiredKeys: [['name', 'lastName']],
  readRow: (row) =>
    toIncomingClient(
      row.validateValues(rowSchema, {
        externalId: row.getText('externalId'),
        name: readRosterName(row),
        status: row.getChoice('status', STATUS_CHOICES) ?? undefined,
        latitude: row.getNumber('latitude'),
        longitude: row.getNumber('longitude'),
      }),
    ),
};

export const clientImporter: Importer<IncomingClient> = {
  kind: 'clients',
  auditEntity: 'client',
  parseFileTask: {
    name: 'parse_clients',
    run: async (request) => parseTable(await readSheets(request.bytes), format, request),
  },
  syncRecordSchema: clientRecordSchema.transform(toIncomingClient),
  planImport: planClientImport,
};
