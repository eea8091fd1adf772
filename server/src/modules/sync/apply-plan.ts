import { IMPORT_KIND_DEFINITIONS } from '@hearthline/contracts/sync/kinds';
import type { ImportOptions } from '@hearthline/contracts/sync/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import type { ImportPlan } from '../../infrastructure/imports/plans';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import type { Importer } from './importer';

const MIN_ROW_COUNT_TO_ANALYZE = 100;

/** Writes a plan, with one audit event and one change event per resource. */
export async function applyPlan(
  context: AgencyContext,
  importer: Importer<unknown>,
  plan: ImportPlan,
  { removeAbsent, processedBefore }: ImportOptions,
): Promise<void> {
  await plan.apply();
  if (plan.counts.createdCount >= MIN_ROW_COUNT_TO_ANALYZE) {
    await sql`select analyze_grown_tables()`.execute(context.database);
  }
  recordAuditEvent(context, {
    action: 'import',
    entity: importer.auditEntity,
    details: {
      ...plan.counts,
      ...(removeAbsent && { removedCount: plan.absentCount ?? 0 }),
      ...(processedBefore && { processedBefore }),
    },
  });
  for (const resource of IMPORT_KIND_DEFINITIONS[importer.kind].resources)
    publishChange(context, resource);
}
