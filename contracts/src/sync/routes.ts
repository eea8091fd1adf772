import { z } from 'zod';
import type { Permission } from '../permissions';
import type { RouteDefinition } from '../routes';
import { IMPORT_KIND_DEFINITIONS, type ImportKind } from './kinds';
import {
  importOptionsSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_SYNC_RECORD_COUNT,
  syncResultSchema,
} from './schemas';

// Each kind has routes of its own, because the permission differs by kind.

const MAX_SYNC_BODY_BYTES = 20 * 1024 * 1024;

type KindRoute<Parts> = RouteDefinition & { permission: Permission } & Parts;

type SyncRoute = KindRoute<{
  acceptsApiKey: true;
  body: z.ZodType<{ records: unknown[] }>;
  response: typeof syncResultSchema;
}>;

interface FileRoute<Response extends z.ZodType> extends Pick<
  RouteDefinition,
  'method' | 'path' | 'summary' | 'resources'
> {
  permission: Permission;
  multipartFields: typeof importOptionsSchema;
  response: Response;
}

export function createSyncRoute(kind: ImportKind, recordSchema: z.ZodType): SyncRoute {
  const { permission, resources } = IMPORT_KIND_DEFINITIONS[kind];
  // Records are validated one by one, so that a bad one rejects no other. Here they are only documented.
  const { properties, required } = z.toJSONSchema(recordSchema, { io: 'input' });
  const documentedRecord = z.unknown().meta({ type: 'object', properties, required });
  return {
    method: 'PUT',
    path: `/sync/${kind}`,
    summary: `Create or update ${kind}`,
    permission,
    acceptsApiKey: true,
    resources,
    body: z.object({
      records: z
        .array(documentedRecord)
        .max(MAX_SYNC_RECORD_COUNT, 'Send at most 5,000 records per request'),
    }),
    maxBodyBytes: MAX_SYNC_BODY_BYTES,
    response: syncResultSchema,
  };
}

export function createImportRoute(kind: ImportKind): FileRoute<typeof importResultSchema> {
  const { permission, resources } = IMPORT_KIND_DEFINITIONS[kind];
  return {
    method: 'POST',
    path: `/imports/${kind}`,
    summary: `Import ${kind} from a CSV, TSV or XLSX file`,
    permission,
    resources,
    multipartFields: importOptionsSchema,
    response: importResultSchema,
  };
}

export function createImportPreviewRoute(kind: ImportKind): FileRoute<typeof importPreviewSchema> {
  return {
    ...createImportRoute(kind),
    path: `/imports/${kind}/preview`,
    summary: `Report what an import of ${kind} would do, and change nothing`,
    resources: [],
    response: importPreviewSchema,
  };
}
