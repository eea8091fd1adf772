import { createTextSchema } from '@hearthline/contracts/fields';
import { signedCentsSchema } from '@hearthline/contracts/finance/pnl-schemas';
import { z } from 'zod';
import { parseTable, type TableFormat } from '../../../infrastructure/spreadsheet/parse-table';
import { readSheets } from '../../../infrastructure/spreadsheet/read-sheets';
import { planRevenueImport, type IncomingRevenue } from '../../finance/revenue-entries';
import type { Importer } from '../importer';

const rowSchema = z.object({
  date: z.string(),
  amountCents: signedCentsSchema,
  source: createTextSchema(200).nullish(),
});

const format: TableFormat<keyof IncomingRevenue, IncomingRevenue> = {
  columns: [
    {
      key: 'date',
      label: 'Date',
      headers: [
        'service date',
        'date of service',
        'visit date',
        'date',
        'invoice date',
        'billing date',
        'transaction date',
        'day',
      ],
    },
    {
      key: 'amountCents',
      label: 'Amount',
      headers: [
        'amount',
        'amount usd',
        'revenue',
        'billed amount',
        'amount billed',
        'invoice amount',
        'total amount',
        'billed',
        'total',
      ],
    },
    {
      key: 'source',
      label: 'Source',
      headers: [
        'source',
        'revenue source',
        'payer',
        'payor',
        'payer name',
        'payor name',
        'customer',
        'category',
      ],
    },
  ],
  requiredKeys: [['date'], ['amountCents']],
  dateKeys: ['date'],
  readRow: (row) =>
    row.validateValues(rowSchema, {
      date: row.requireValue('date', row.getDate('date')),
      amountCents: row.requireValue('amountCents', row.getAmountCents('amountCents')),
      source: row.getText('source'),
    }),
};

export const revenueImporter: Importer<IncomingRevenue> = {
  kind: 'revenue',
  auditEntity: 'revenue',
  parseFileTask: {
    name: 'parse_revenue',
    run: async (request) => parseTable(await readSheets(request.bytes), format, request),
  },
  planImport: planRevenueImport,
};
