import { z } from 'zod';
import { dateSchema, jsonFieldSchema } from '../fields';

export const MAX_SYNC_RECORD_COUNT = 5000;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_REPORTED_ROW_ERROR_COUNT = 1000;

/** By field key, the header of the column that holds the field, or null for no column. */
const columnMappingSchema = z.record(
  z.string(),
  z.string().nullable(),
  'Must be a JSON object from field key to column header',
);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const importOptionsSchema = z.object({
  columnMapping: jsonFieldSchema
    .pipe(columnMappingSchema)
    .optional()
    .describe('JSON object: field key to column header, or to null'),
  removeAbsent: z
    .stringbool()
    .optional()
    .describe('Deactivate the people, or cancel the unstarted shifts, that the file lacks'),
  processedBefore: dateSchema
    .optional()
    .describe('Treat completed shifts before this date as already processed'),
});
export type ImportOptions = Omit<z.output<typeof importOptionsSchema>, 'columnMapping'>;

export const recordCountsSchema = z.object({
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
});
export type RecordCounts = z.infer<typeof recordCountsSchema>;

export const syncResultSchema = recordCountsSchema.extend({
  errors: z.array(z.object({ index: z.number(), message: z.string() })),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

const rowErrorSchema = z.object({ rowNumber: z.number(), message: z.string() });
export type RowError = z.infer<typeof rowErrorSchema>;

export const importResultSchema = recordCountsSchema.extend({
  validRowCount: z.number(),
  errorCount: z.number(),
  errors: z.array(rowErrorSchema).describe(`The first ${MAX_REPORTED_ROW_ERROR_COUNT}`),
  absentCount: z
    .number()
    .describe('Records that removeAbsent affects; 0 while any row has an error'),
  notices: z.array(z.string()).describe('Consequences that the user should read before importing'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const mappedFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  header: z.string().nullable(),
  sampleValue: z.string().nullable(),
  isMissing: z.boolean().describe('The import needs this field and no column holds it'),
});
export type MappedField = z.infer<typeof mappedFieldSchema>;

export const importPreviewSchema = importResultSchema.extend({
  headers: z.array(z.string()),
  fields: z.array(mappedFieldSchema),
  history: z
    .object({ processedBefore: z.string(), shiftCount: z.number() })
    .optional()
    .describe('A suggested processedBefore, and the completed shifts that it covers'),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
