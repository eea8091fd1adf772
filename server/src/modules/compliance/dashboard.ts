import type {
  ComplianceDashboard,
  CredentialReadiness,
} from '@hearthline/contracts/compliance/dashboard-schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { getCredentialSummary } from '../credentials/credential-list';
import { matchStatus, queryObligations } from './obligations/queries';
import { countOverdueObligations, getScorecard, getScoreWindow } from './scorecard';

const MAX_OVERDUE_ROW_COUNT = 10;
const MAX_UPCOMING_ROW_COUNT = 3;

export async function getCredentialReadiness(context: AgencyContext): Promise<CredentialReadiness> {
  const { employeeCount, readyEmployeeCount, counts } = await getCredentialSummary(context);
  return {
    employeeCount,
    readyEmployeeCount,
    expiredCount: counts.expired,
    missingCount: counts.missing,
    expiringCount: counts.expiring,
  };
}

export async function getDashboard(context: AgencyContext): Promise<ComplianceDashboard> {
  const { today } = context;
  return {
    ...(await getScorecard(context, getScoreWindow(today))),
    overdueCount: await countOverdueObligations(context),
    overdueObligations: await queryObligations(context, [matchStatus('overdue', today)], {
      limit: MAX_OVERDUE_ROW_COUNT,
    }),
    upcomingObligations: await queryObligations(context, [matchStatus('open', today)], {
      limit: MAX_UPCOMING_ROW_COUNT,
    }),
    credentialReadiness: await getCredentialReadiness(context),
  };
}
