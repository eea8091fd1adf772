import type {
  Obligation,
  ObligationCounts,
  ObligationFilter,
  ObligationListQuery,
} from '@hearthline/contracts/compliance/obligation-schemas';
import { OBLIGATION_STATUSES } from '@hearthline/contracts/compliance/vocabulary';
import { idSchema, type Page } from '@hearthline/contracts/fields';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../../infrastructure/context';
import { buildPage, decodeCursor } from '../../../infrastructure/database/pagination';
import { NotFoundError } from '../../../infrastructure/errors';
import { loadStoredFiles } from '../../files/attachments';

type Condition = RawBuilder<boolean>;

// Literals, so that the partial index applies.
export const IS_PENDING: Condition = sql`obligations.status in ('open', 'overdue')`;
export const IS_NOT_VOID: Condition = sql`obligations.status <> 'void'`;
export const REQUIREMENT_ID = sql<string | null>`
  coalesce(obligations.catalog_requirement_id, obligations.agency_requirement_id)
`;

// A next occurrence can fall after the last year that `dateSchema` accepts.
const cursorSchema = z.tuple([z.iso.date().refine((date) => date >= '1900'), idSchema]);

/** Compares dates, so that past due is overdue before the nightly job has stored that status. */
export function matchStatus(filter: ObligationFilter, today: string): Condition {
  const conditions: Record<ObligationFilter, Condition> = {
    pending: IS_PENDING,
    open: sql`${IS_PENDING} and obligations.due_date >= ${today}`,
    overdue: sql`${IS_PENDING} and obligations.due_date < ${today}`,
    done: sql`obligations.status = 'done'`,
    void: sql`obligations.status = 'void'`,
  };
  return conditions[filter];
}

export function countMatches(condition: Condition): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}

interface QueryOptions {
  limit?: number;
  direction?: 'asc' | 'desc';
}

/** Ordered by due date. */
export async function queryObligations(
  context: AgencyContext,
  conditions: Condition[],
  { limit, direction = 'asc' }: QueryOptions = {},
): Promise<Obligation[]> {
  const { database, cipher, today } = context;
  // The page is cut before the joins. Otherwise PostgreSQL may join every obligation and then sort.
  const page = database
    .selectFrom('obligations')
    .selectAll()
    .where((builder) => builder.and(conditions))
    .orderBy('dueDate', direction)
    .orderBy('id', direction)
    .limit(limit ?? null);
  const rows = await database
    .selectFrom(page.as('obligations'))
    .innerJoin('users as owners', 'owners.id', 'obligations.ownerId')
    .leftJoin('users as completers', 'completers.id', 'obligations.completedBy')
    .leftJoin('catalogRequirements', 'catalogRequirements.id', 'obligations.catalogRequirementId')
    .leftJoin('agencyRequirements', 'agencyRequirements.id', 'obligations.agencyRequirementId')
    .leftJoin('obligations as next', 'next.previousId', 'obligations.id')
    .selectAll('obligations')
    .select([
      REQUIREMENT_ID.as('requirementId'),
      'owners.displayName as ownerName',
      'completers.displayName as completedByName',
      'catalogRequirements.code as catalogCode',
      'catalogRequirements.title as catalogTitle',
      'agencyRequirements.code as agencyCode',
      'agencyRequirements.title as agencyTitle',
      'next.id as nextId',
      'next.dueDate as nextDueDate',
    ])
    .orderBy('obligations.dueDate', direction)
    .orderBy('obligations.id', direction)
    .execute();
  const files = await loadStoredFiles(
    context,
    rows.map((row) => row.evidenceFileId),
  );

  return rows.map((row) => ({
    id: row.id,
    title: cipher.decryptText(row.title),
    dueDate: row.dueDate,
    missedDueDate: row.missedDueDate,
    recurrence: row.recurrence,
    category: row.category,
    status: row.status === 'open' && row.dueDate < today ? 'overdue' : row.status,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    reminderDays: row.reminderDays,
    requirementId: row.requirementId,
    requirementCode: row.catalogCode ?? cipher.decryptText(row.agencyCode),
    requirementTitle: row.catalogTitle ?? cipher.decryptText(row.agencyTitle),
    completedOn: row.completedOn,
    completedAt: row.completedAt,
    completedByName: row.completedByName,
    evidenceNote: cipher.decryptText(row.evidenceNote),
    evidenceFile: files.get(row.evidenceFileId) ?? null,
    voidReason: cipher.decryptText(row.voidReason),
    nextId: row.nextId,
    nextDueDate: row.nextDueDate,
  }));
}

export async function getObligation(context: AgencyContext, id: string): Promise<Obligation> {
  const [obligation] = await queryObligations(context, [sql`obligations.id = ${id}`]);
  if (!obligation) throw new NotFoundError('Obligation');
  return obligation;
}

export async function listObligations(
  context: AgencyContext,
  { status, requirementId, cursor, limit }: ObligationListQuery,
): Promise<Page<Obligation>> {
  const isHistory = status === 'done' || status === 'void' || requirementId !== undefined;
  const direction = isHistory ? 'desc' : 'asc';
  const conditions = [status ? matchStatus(status, context.today) : IS_NOT_VOID];
  if (requirementId) conditions.push(sql`${REQUIREMENT_ID} = ${requirementId}`);

  const sortKey = decodeCursor(cursor, cursorSchema);
  if (sortKey) {
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    conditions.push(sql`(obligations.due_date, obligations.id) ${operator} (${sql.join(sortKey)})`);
  }

  const obligations = await queryObligations(context, conditions, { limit: limit + 1, direction });
  return buildPage(obligations, limit, ({ dueDate, id }) => [dueDate, id]);
}

export function getObligationCounts({ database, today }: AgencyContext): Promise<ObligationCounts> {
  return database
    .selectFrom('obligations')
    .select(
      OBLIGATION_STATUSES.map((status) => countMatches(matchStatus(status, today)).as(status)),
    )
    .executeTakeFirstOrThrow();
}
