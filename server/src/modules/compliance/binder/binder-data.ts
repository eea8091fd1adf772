import type { DateRange } from '@hearthline/contracts/calendar';
import type {
  CredentialReadiness,
  Scorecard,
} from '@hearthline/contracts/compliance/dashboard-schemas';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import type { Agency } from '@hearthline/contracts/agencies/schemas';
import { sql } from 'kysely';
import type { UserContext } from '../../../infrastructure/context';
import { MISSING_CREDENTIALS } from '../../credentials/gaps';
import { getCredentialReadiness } from '../dashboard';
import { IS_NOT_VOID, matchStatus, queryObligations } from '../obligations/queries';
import type { PrintedPolicy } from '../policies/policy-document';
import { listVersionsInForce } from '../policies/queries';
import { countOverdueObligations, getScorecard } from '../scorecard';

export interface BinderEmployee {
  name: string;
  discipline: string;
  /** A null `expiresOn` marks a required credential that is missing. */
  credentials: { type: string; expiresOn: string | null }[];
}

export interface BinderData {
  agency: Agency;
  range: DateRange;
  today: string;
  preparedByName: string;
  scorecard: Scorecard;
  overdueCount: number;
  obligations: Obligation[];
  credentialReadiness: CredentialReadiness;
  employees: BinderEmployee[];
  policies: PrintedPolicy[];
}

/** Each current credential, and each missing one with a null expiry. */
const CREDENTIAL_ENTRIES = sql<{
  employeeId: string;
  type: string;
  expiresOn: string | null;
}>`(
  select employee_id, type, expires_on from credentials where is_current
  union all
  select employee_id, type, null from (${MISSING_CREDENTIALS}) as missing
)`.as('entries');

function listEmployees({ database }: UserContext): Promise<BinderEmployee[]> {
  return database
    .selectFrom('employees')
    .leftJoin(CREDENTIAL_ENTRIES, 'entries.employeeId', 'employees.id')
    .select([
      'name',
      'discipline',
      sql<BinderEmployee['credentials']>`coalesce(
        json_agg(json_build_object('type', type, 'expiresOn', expires_on) order by type)
          filter (where type is not null),
        '[]'
      )`.as('credentials'),
    ])
    .where('active', '=', true)
    .groupBy(['agencyId', 'id'])
    .orderBy('name')
    .execute();
}

/** Those due in the range, and any earlier ones that are still overdue. */
function listBinderObligations(
  context: UserContext,
  { from, to }: DateRange,
): Promise<Obligation[]> {
  return queryObligations(context, [
    IS_NOT_VOID,
    sql`(
      obligations.due_date between ${from} and ${to}
      or obligations.missed_due_date between ${from} and ${to}
      or (${matchStatus('overdue', context.today)} and obligations.due_date < ${from})
    )`,
  ]);
}

export async function loadBinderData(context: UserContext, range: DateRange): Promise<BinderData> {
  return {
    agency: context.agency,
    range,
    today: context.today,
    preparedByName: context.user.displayName,
    scorecard: await getScorecard(context, range),
    overdueCount: await countOverdueObligations(context),
    obligations: await listBinderObligations(context, range),
    credentialReadiness: await getCredentialReadiness(context),
    employees: await listEmployees(context),
    policies: await listVersionsInForce(context),
  };
}
