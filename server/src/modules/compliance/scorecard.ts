import { addCalendarDays, type DateRange } from '@hearthline/contracts/calendar';
import { sumBy } from '@hearthline/contracts/collections';
import type { Scorecard } from '@hearthline/contracts/compliance/dashboard-schemas';
import { computeComplianceScore, SCORE_WINDOW_DAYS } from '@hearthline/contracts/compliance/rules';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { countMatches, IS_NOT_VOID, matchStatus } from './obligations/queries';

export function getScoreWindow(today: string): DateRange {
  return { from: addCalendarDays(today, 1 - SCORE_WINDOW_DAYS), to: today };
}

/** Scores the obligations that fell due in the range. One due today counts once it is done. */
export async function getScorecard(
  { database, today }: AgencyContext,
  { from, to }: DateRange,
): Promise<Scorecard> {
  const rows = await database
    .selectFrom('obligations')
    .select([
      'category',
      sql<number>`count(*)`.as('dueCount'),
      countMatches(sql`completed_on <= scored_due_date`).as('onTimeCount'),
      countMatches(sql`completed_on > scored_due_date`).as('lateCount'),
      countMatches(matchStatus('open', today)).as('movedCount'),
    ])
    .where(IS_NOT_VOID)
    .where('scoredDueDate', '>=', from)
    .where('scoredDueDate', '<=', to < today ? to : today)
    .where(sql<boolean>`(scored_due_date < ${today} or completed_on is not null)`)
    .groupBy('category')
    .orderBy('category')
    .execute();

  const sumCounts = (column: Exclude<keyof (typeof rows)[number], 'category'>): number =>
    sumBy(rows, (row) => row[column]);
  return {
    score: computeComplianceScore(sumCounts('onTimeCount'), sumCounts('dueCount')),
    dueCount: sumCounts('dueCount'),
    onTimeCount: sumCounts('onTimeCount'),
    lateCount: sumCounts('lateCount'),
    movedCount: sumCounts('movedCount'),
    categories: rows
      .map(({ category, dueCount, onTimeCount }) => ({
        category,
        dueCount,
        onTimeCount,
        score: computeComplianceScore(onTimeCount, dueCount),
      }))
      .toSorted((first, second) => first.score - second.score || second.dueCount - first.dueCount),
  };
}

/** Of any age, unlike the scorecard. */
export async function countOverdueObligations({ database, today }: AgencyContext): Promise<number> {
  const { overdueCount } = await database
    .selectFrom('obligations')
    .select(sql<number>`count(*)`.as('overdueCount'))
    .where(matchStatus('overdue', today))
    .executeTakeFirstOrThrow();
  return overdueCount;
}
