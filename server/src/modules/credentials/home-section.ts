import { addCalendarDays } from '@hearthline/contracts/calendar';
import { describeExpiry, EXPIRING_WINDOW_DAYS } from '@hearthline/contracts/credentials/rules';
import { formatEmployeeName } from '@hearthline/contracts/format';
import { MAX_ATTENTION_ITEMS_PER_KIND, type HomeSection } from '@hearthline/contracts/home/schemas';
import { sql } from 'kysely';
import { isPermitted, type UserContext } from '../../infrastructure/context';

/** An agency nearly always has credentials within 30 days, so a manager's list takes only these. */
const MANAGER_ATTENTION_DAYS = 7;

interface UrgentCredential {
  id: string;
  kind: 'expired_credential' | 'expiring_credential' | 'pending_credential';
  /** The number of credentials of this kind. */
  kindCount: number;
  type: string;
  expiresOn: string;
  name: string;
  discipline: string;
}

/** The first few credentials of each kind: the agency's for a manager, otherwise the user's own. */
async function listUrgentCredentials(
  { database, today, user }: UserContext,
  isManager: boolean,
): Promise<UrgentCredential[]> {
  const { rows } = await sql<UrgentCredential>`
    select * from (
      select urgent.*, employees.name, employees.discipline,
        count(*) over (partition by kind) as kind_count,
        row_number() over (partition by kind order by expires_on, urgent.id) as position
      from (
        select id, employee_id, type, expires_on,
          case when expires_on < ${today} then 'expired_credential' else 'expiring_credential' end as kind
        from credentials
        where is_current and expires_on <= ${addCalendarDays(today, EXPIRING_WINDOW_DAYS)}
        union all
        select id, employee_id, type, expires_on, 'pending_credential'
        from credentials where approval = 'pending' and ${sql.lit(isManager)}
      ) as urgent
      join employees on employees.id = urgent.employee_id
      where ${isManager ? sql`employees.active` : sql`employees.id = ${user.employeeId}`}
    ) as ranked
    where position <= ${MAX_ATTENTION_ITEMS_PER_KIND}
    order by position
  `.execute(database);
  return rows;
}

export async function getCredentialsHomeSection(context: UserContext): Promise<HomeSection> {
  const { today } = context;
  const isManager = isPermitted(context, 'credentials.manage');
  const credentials = await listUrgentCredentials(context, isManager);
  const getCount = (kind: UrgentCredential['kind']): number =>
    credentials.find((credential) => credential.kind === kind)?.kindCount ?? 0;
  const lastAttentionDate = addCalendarDays(
    today,
    isManager ? MANAGER_ATTENTION_DAYS : EXPIRING_WINDOW_DAYS,
  );

  return {
    expiringCredentialCount: getCount('expiring_credential'),
    expiredCredentialCount: getCount('expired_credential'),
    attentionItems: credentials
      .filter(
        ({ kind, expiresOn }) => kind === 'pending_credential' || expiresOn <= lastAttentionDate,
      )
      .map(({ id, kind, type, expiresOn, name, discipline }) => ({
        id,
        kind,
        title: `${type} ${kind === 'pending_credential' ? 'to review' : describeExpiry(expiresOn, today)}`,
        detail: isManager ? formatEmployeeName(name, discipline) : 'Your credential',
        path: `/credentials/${id}`,
      })),
  };
}
