import { summarizeAuditDetails } from '@hearthline/contracts/audit/details';
import type { AuditEvent, AuditFilter } from '@hearthline/contracts/audit/schemas';
import { describeActor, describeAuditEvent } from '@hearthline/contracts/audit/sentences';
import { formatNumber } from '@hearthline/contracts/format';
import type { UserContext } from '../../infrastructure/context';
import { ValidationError } from '../../infrastructure/errors';
import { writeCsv } from '../../infrastructure/spreadsheet/write-csv';
import { listAuditEvents, matchAuditFilter } from './event-list';
import { recordAuditEvent } from './service';

const MAX_ROW_COUNT = 50_000;
const PAGE_SIZE = 1000;
const HEADERS = [
  'Time',
  'Who',
  'What happened',
  'Details',
  'Reason',
  'Action',
  'Record type',
  'Record ID',
  'User ID',
];

function toCsvRow(event: AuditEvent): (string | null)[] {
  return [
    event.at,
    describeActor(event),
    describeAuditEvent(event),
    summarizeAuditDetails(event),
    event.reason,
    event.action,
    event.entity,
    event.entityId,
    event.userId,
  ];
}

async function requireExportableCount(context: UserContext, filter: AuditFilter): Promise<void> {
  const excessEvent = await context.database
    .selectFrom('auditEvents')
    .select('id')
    .where(matchAuditFilter(context, filter))
    .offset(MAX_ROW_COUNT)
    .limit(1)
    .executeTakeFirst();
  if (excessEvent) {
    throw new ValidationError(
      `An export holds up to ${formatNumber(MAX_ROW_COUNT)} entries. Filter by a shorter date range.`,
    );
  }
}

export async function exportAuditEvents(
  context: UserContext,
  filter: AuditFilter,
): Promise<Buffer> {
  await requireExportableCount(context, filter);

  const rows: (string | null)[][] = [];
  let cursor: string | undefined;
  do {
    const page = await listAuditEvents(context, { ...filter, cursor, limit: PAGE_SIZE });
    rows.push(...page.items.map(toCsvRow));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const { entity, ...otherFilters } = filter;
  recordAuditEvent(context, {
    action: 'export',
    entity: 'audit_log',
    details: { rowCount: rows.length, ...otherFilters, ...(entity && { records: entity }) },
  });
  return writeCsv(HEADERS, rows);
}
