import { z } from 'zod';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../fields';
import type { Permission } from '../permissions';
import { defineRoute, type RouteDefinition } from '../routes';
import { IMPORT_KIND_DEFINITIONS, IMPORT_KINDS } from './kinds';
import { importResultSchema, recordCountsSchema } from './schemas';

/** `directory` is a FHIR pull, which holds clients and employees. */
export const IMPORT_RUN_KINDS = [...IMPORT_KINDS, 'pnl', 'budget', 'directory'] as const;
export type ImportRunKind = (typeof IMPORT_RUN_KINDS)[number];

/** A run is visible to those who may import its kind. */
export const IMPORT_RUN_DEFINITIONS: Record<
  ImportRunKind,
  { label: string; permission: Permission }
> = {
  ...IMPORT_KIND_DEFINITIONS,
  pnl: { label: 'P&L', permission: 'pnl.manage' },
  budget: { label: 'Budget', permission: 'pnl.manage' },
  directory: { label: 'Directory', permission: 'directory.edit' },
};

const importSourceSchema = z.enum(['file', 'api', 'fhir']);
export type ImportSource = z.infer<typeof importSourceSchema>;

const importRunSchema = recordCountsSchema.extend({
  id: z.string(),
  kind: z.enum(IMPORT_RUN_KINDS),
  source: importSourceSchema,
  actorName: z.string().nullable(),
  errorCount: z.number(),
  failureMessage: z.string().nullable().describe('Why the whole run changed nothing'),
  finishedAt: z.string(),
});
export type ImportRun = z.infer<typeof importRunSchema>;

const importRunDetailSchema = importRunSchema.extend({ errors: importResultSchema.shape.errors });
export type ImportRunDetail = z.infer<typeof importRunDetailSchema>;

const importRunFilterSchema = z.enum(['files', 'syncs', 'problems']);
export type ImportRunFilter = z.infer<typeof importRunFilterSchema>;

const importRunQuerySchema = pageQuerySchema.extend({ filter: importRunFilterSchema.optional() });
export type ImportRunQuery = z.output<typeof importRunQuerySchema>;

const fhirStatusSchema = z.object({
  host: z.string(),
  isSyncing: z.boolean(),
  lastSuccessAt: z.string().nullable(),
  nextAttemptAt: z.string(),
  failureMessage: z.string().nullable().describe('Null unless the latest pull failed'),
});
export type FhirStatus = z.infer<typeof fhirStatusSchema>;

interface ImportRunRoute extends Pick<
  RouteDefinition,
  'method' | 'path' | 'summary' | 'resources'
> {
  permission: Permission;
  params: typeof idParamsSchema;
  response: typeof importRunDetailSchema;
}

/** Each kind has a route of its own, because the permission differs by kind. */
export function createImportRunRoute(kind: ImportRunKind): ImportRunRoute {
  return {
    method: 'GET',
    path: `/import-runs/${kind}/:id`,
    summary: `Get an import or a sync of ${kind}, with its row errors`,
    permission: IMPORT_RUN_DEFINITIONS[kind].permission,
    resources: [],
    params: idParamsSchema,
    response: importRunDetailSchema,
  };
}

export const syncHistoryRoutes = {
  listImportRuns: defineRoute({
    method: 'GET',
    path: '/import-runs',
    summary: 'List imports and syncs, newest first',
    permission: 'imports.use',
    resources: ['imports'],
    query: importRunQuerySchema,
    response: createPageSchema(importRunSchema),
  }),
  getFhirSource: defineRoute({
    method: 'GET',
    path: '/fhir-source',
    summary: 'Get the state of the hourly FHIR pull',
    permission: 'directory.edit',
    resources: ['imports'],
    response: z.object({ source: fhirStatusSchema.nullable() }),
  }),
  requestFhirPull: defineRoute({
    method: 'POST',
    path: '/fhir-source/sync',
    summary: 'Start a FHIR pull now',
    permission: 'directory.edit',
    resources: ['imports'],
    response: fhirStatusSchema,
  }),
};
