import type { AuditEntity } from '@hearthline/contracts/audit/vocabulary';
import type { ImportKind } from '@hearthline/contracts/sync/kinds';
import type { z } from 'zod';
import type { AgencyContext } from '../../infrastructure/context';
import type { ImportPlan, PlanOptions } from '../../infrastructure/imports/plans';
import type { SourceRow } from '../../infrastructure/imports/rows';
import type { ParsedTable, ParseRequest } from '../../infrastructure/spreadsheet/parse-table';
import type { WorkerTask } from '../../infrastructure/worker-pool';

/** One kind of record. A file and a sync request both become `Values`, and end in the same plan. */
export interface Importer<Values> {
  kind: ImportKind;
  auditEntity: AuditEntity;
  parseFileTask: WorkerTask<ParseRequest, ParsedTable<Values>>;
  /** Absent for a kind that has no sync route. */
  syncRecordSchema?: z.ZodType<Values>;
  /** Writes nothing itself. Implemented by the module that owns the records. */
  planImport(
    context: AgencyContext,
    rows: SourceRow<Values>[],
    options: PlanOptions,
  ): Promise<ImportPlan>;
}
