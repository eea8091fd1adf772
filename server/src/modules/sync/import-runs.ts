import { idSchema, instantSchema, type Page } from '@hearthline/contracts/fields';
import {
  IMPORT_RUN_DEFINITIONS,
  IMPORT_RUN_KINDS,
  type ImportRun,
  type ImportRunDetail,
  type ImportRunKind,
  type ImportRunQuery,
  type ImportSource,
} from '@hearthline/contracts/sync/history';
import {
  MAX_REPORTED_ROW_ERROR_COUNT,
  type RecordCounts,
  type RowError,
} from '@hearthline/contracts/sync/schemas';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { z } from 'zod';
import { isPermitted, type Actor, type AgencyContext } from '../../infrastructure/context';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { NotFoundError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';

const RETENTION_DAYS = 90;

const SUMMARY_COLUMNS = [
  'id',
  'kind',
  'source',
  'actorName',
  'createdCount',
  'updatedCount',
  'unchangedCount',
  'errorCount',
  'failureMessage',
  'finishedAt',
] as const;

const FILTER_CONDITIONS = {
  files: sql<boolean>`source = 'file'`,
  syncs: sql<boolean>`source <> 'file'`,
  problems: sql<boolean>`(error_count > 0 or failure_message is not null)`,
};

const sortKeySchema = z.object({ finishedAt: instantSchema, id: idSchema });

interface FinishedRun {
  kind: ImportRunKind;
  source: ImportSource;
  counts: RecordCounts;
  errors: RowError[];
  failureMessage?: string;
}

function getActorName(actor: Actor): string | null {
  if (actor.type === 'user') return actor.user.displayName;
  return actor.type === 'api_key' ? actor.name : null;
}

/** Adds a run to the history. Of the syncs that found nothing to do, only the latest per kind is kept. */
export async function recordImportRun(
  context: AgencyContext,
  { kind, source, counts, errors, failureMessage }: FinishedRun,
): Promise<void> {
  const { database, cipher } = context;
  await sql`
    delete from import_runs
    where source <> 'file' and created_count + updated_count + error_count = 0
      and failure_message is null and kind = ${kind} and source = ${source}
  `.execute(database);

  const reportedErrors = errors
    .toSorted((a, b) => a.rowNumber - b.rowNumber)
    .slice(0, MAX_REPORTED_ROW_ERROR_COUNT);
  await database
    .insertInto('importRuns')
    .values({
      kind,
      source,
      actorName: getActorName(context.actor),
      createdCount: counts.createdCount,
      updatedCount: counts.updatedCount,
      unchangedCount: counts.unchangedCount,
      errorCount: errors.length,
      errors: errors.length > 0 ? cipher.encryptJson(reportedErrors) : null,
      failureMessage: cipher.encryptText(failureMessage),
      finishedAt: context.now,
    })
    .execute();
  publishChange(context, 'imports');
}

export async function listImportRuns(
  context: AgencyContext,
  { filter, cursor, limit }: ImportRunQuery,
): Promise<Page<ImportRun>> {
  const visibleKinds = IMPORT_RUN_KINDS.filter((kind) =>
    isPermitted(context, IMPORT_RUN_DEFINITIONS[kind].permission),
  );
  let query = context.database
    .selectFrom('importRuns')
    .select(SUMMARY_COLUMNS)
    .where('kind', 'in', visibleKinds);
  if (filter) query = query.where(FILTER_CONDITIONS[filter]);
  const before = decodeCursor(cursor, sortKeySchema);
  if (before)
    query = query.where(sql<boolean>`(finished_at, id) < (${before.finishedAt}, ${before.id})`);

  const rows = await query
    .orderBy('finishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const runs = rows.map((row) => ({
    ...row,
    failureMessage: context.cipher.decryptText(row.failureMessage),
  }));
  return buildPage(runs, limit, ({ finishedAt, id }) => ({ finishedAt, id }));
}

export async function getImportRun(
  context: AgencyContext,
  kind: ImportRunKind,
  runId: string,
): Promise<ImportRunDetail> {
  const row = await context.database
    .selectFrom('importRuns')
    .select([...SUMMARY_COLUMNS, 'errors'])
    .where('id', '=', runId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!row) throw new NotFoundError('Import');
  return {
    ...row,
    failureMessage: context.cipher.decryptText(row.failureMessage),
    errors: row.errors ? context.cipher.decryptJson(row.errors) : [],
  };
}

export async function deleteExpiredImportRuns({ database, now }: AgencyContext): Promise<void> {
  await database
    .deleteFrom('importRuns')
    .where('finishedAt', '<', subDays(now, RETENTION_DAYS).toISOString())
    .execute();
}
