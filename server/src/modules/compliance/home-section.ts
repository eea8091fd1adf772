import { countDaysBetween } from '@hearthline/contracts/calendar';
import { describeDaysLeft } from '@hearthline/contracts/compliance/rules';
import {
  MAX_ATTENTION_ITEMS_PER_KIND,
  type AttentionItem,
  type HomeSection,
} from '@hearthline/contracts/home/schemas';
import { isPermitted, type UserContext } from '../../infrastructure/context';
import { matchStatus, queryObligations } from './obligations/queries';
import { countOverdueObligations, getScorecard, getScoreWindow } from './scorecard';

async function listOverdueItems(context: UserContext): Promise<AttentionItem[]> {
  const obligations = await queryObligations(context, [matchStatus('overdue', context.today)], {
    limit: MAX_ATTENTION_ITEMS_PER_KIND,
  });
  return obligations.map(({ id, title, ownerName, dueDate }) => ({
    id,
    kind: 'overdue_obligation',
    title,
    detail: `${ownerName} · ${describeDaysLeft(countDaysBetween(context.today, dueDate))}`,
    path: `/obligations/${id}`,
  }));
}

export async function getComplianceHomeSection(context: UserContext): Promise<HomeSection> {
  if (!isPermitted(context, 'compliance.manage')) return {};

  const scorecard = await getScorecard(context, getScoreWindow(context.today));
  const overdueObligationCount = await countOverdueObligations(context);
  return {
    complianceScore: scorecard.score,
    dueObligationCount: scorecard.dueCount,
    overdueObligationCount,
    attentionItems: overdueObligationCount > 0 ? await listOverdueItems(context) : [],
  };
}
