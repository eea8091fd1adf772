import { addCalendarDays } from '@hearthline/contracts/calendar';
import type {
  ComplianceDashboard,
  CredentialReadiness,
} from '@hearthline/contracts/compliance/dashboard-schemas';
import { EXPIRING_WINDOW_DAYS } from '@hearthline/contracts/credentials/rules';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { MISSING_CREDENTIALS } from '../credentials/gaps';
import { countMatches, matchStatus, queryObligations } from './obligations/queries';
import { countOverdueObligations, getScorecard, getScoreWindow } from './scorecard';

const MAX_OVERDUE_ROW_COUNT = 10;
const MAX_UPCOMING_ROW_COUNT = 3;

/** Each current credential, and each missing one with a null expiry. */
export const CREDENTIAL_ENTRIES = sql<{
  employeeId: string;
  type: string;
  expiresOn: string | null;
}>`(
  select employee_id, type, expires_on from credentials where is_current
  union all
  select employee_id, type, null from (${MISSING_CREDENTIALS}) as missing
)`.as('entries');

export async function getCredentialReadiness({
  database,
  today,
}: AgencyContext): Promise<CredentialReadiness> {
  const isMissing = sql<boolean>`type is not null and expires_on is null`;
  const isExpired = sql<boolean>`expires_on < ${today}`;
  const lastExpiringDate = addCalendarDays(today, EXPIRING_WINDOW_DAYS);
  const { unreadyCount, ...counts } = await database
    .selectFrom('employees')
    .leftJoin(CREDENTIAL_ENTRIES, 'entries.employeeId', 'employees.id')
    .select([
      sql<number>`count(distinct id)`.as('employeeCount'),
      sql<number>`count(distinct id) filter (where ${isMissing} or ${isExpired})`.as(
        'unreadyCount',
      ),
      countMatches(isMissing).as('missingCount'),
      countMatches(isExpired).as('expiredCount'),
      countMatches(sql`expires_on between ${today} and ${lastExpiringDate}`).as('expiringCount'),
    ])
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  return { ...counts, readyEmployeeCount: counts.employeeCount - unreadyCount };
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
