import { PASSING_SCORE } from '@hearthline/contracts/clinical/rules';
import type {
  Note,
  NoteCounts,
  NoteFilter,
  NoteListQuery,
} from '@hearthline/contracts/clinical/schemas';
import { idSchema, instantSchema, type Page } from '@hearthline/contracts/fields';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../../infrastructure/context';
import { buildPage, decodeCursor } from '../../../infrastructure/database/pagination';
import { matchPersonSearch } from '../../directory/search';

const sortKeySchema = z.object({ reviewRank: z.int32(), writtenAt: instantSchema, id: idSchema });

const REVIEW_ORDER = sql`review_rank, written_at desc, notes.id desc`;

// review_rank is -1 for a failed note and 101 for a pending one. Unlike status, it can use an index.
const FILTER_CONDITIONS: Record<NoteFilter, Expression<SqlBool>> = {
  unreviewed: sql`reviewed_at is null`,
  needs_review: sql`reviewed_at is null and review_rank < ${sql.lit(PASSING_SCORE)}`,
  failed: sql`reviewed_at is null and review_rank = -1`,
  pending: sql`reviewed_at is null and review_rank = 101`,
  reviewed: sql`reviewed_at is not null`,
};

export async function queryNotes(
  { database, cipher }: AgencyContext,
  conditions: Expression<SqlBool>[],
  limit: number,
): Promise<(Note & { reviewRank: number })[]> {
  // PostgreSQL plans for an agency of average size. The page's ids are selected first, and the people
  // by subqueries, so that it has no reason to read all of a large agency's notes or employees.
  const page = database
    .selectFrom('notes')
    .select('id')
    .where((builder) => builder.and(conditions))
    .orderBy(REVIEW_ORDER)
    .limit(limit);
  const rows = await database
    .selectFrom(page.as('page'))
    .innerJoin('notes', 'notes.id', 'page.id')
    .select([
      'notes.id',
      'clientId',
      sql<Buffer>`(select name from clients where id = client_id)`.as('clientName'),
      'employeeId',
      sql<string>`(select name from employees where id = employee_id)`.as('employeeName'),
      sql<string>`(select discipline from employees where id = employee_id)`.as(
        'employeeDiscipline',
      ),
      'writtenAt',
      'notes.status',
      'score',
      'failedAttemptCount',
      'nextAttemptAt',
      'reviewRank',
    ])
    .orderBy(REVIEW_ORDER)
    .execute();
  return rows.map(({ clientName, failedAttemptCount, ...row }) => ({
    ...row,
    clientName: cipher.decryptText(clientName),
    retryCount: Math.max(0, failedAttemptCount - 1),
  }));
}

export async function listNotes(context: AgencyContext, query: NoteListQuery): Promise<Page<Note>> {
  const conditions = query.status ? [FILTER_CONDITIONS[query.status]] : [];
  if (query.alertId)
    conditions.push(
      sql`notes.id in (select note_id from note_findings where alert_id = ${query.alertId})`,
    );
  if (query.search) conditions.push(await matchPersonSearch(context, query.search));
  const after = decodeCursor(query.cursor, sortKeySchema);
  if (after) {
    conditions.push(
      sql`review_rank >= ${after.reviewRank}`,
      sql`(review_rank > ${after.reviewRank} or (written_at, notes.id) < (${after.writtenAt}, ${after.id}))`,
    );
  }

  const notes = await queryNotes(context, conditions, query.limit + 1);
  return buildPage(notes, query.limit, ({ reviewRank, writtenAt, id }) => ({
    reviewRank,
    writtenAt,
    id,
  }));
}

export function getNoteCounts({ database }: AgencyContext): Promise<NoteCounts> {
  const countNotes = (filter: NoteFilter): RawBuilder<number> =>
    sql`(select count(*) from notes where ${FILTER_CONDITIONS[filter]})`;
  return database
    .selectNoFrom([
      countNotes('needs_review').as('needsReviewCount'),
      countNotes('failed').as('failedCount'),
      countNotes('pending').as('pendingCount'),
    ])
    .executeTakeFirstOrThrow();
}
