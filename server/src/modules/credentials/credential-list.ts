import { getCredentialGroup } from '@hearthline/contracts/credentials/rules';
import {
  CREDENTIAL_GROUPS,
  credentialGroupSchema,
  type Credential,
  type CredentialGroup,
  type CredentialListQuery,
  type CredentialSummary,
} from '@hearthline/contracts/credentials/schemas';
import { dateSchema, idSchema, type Page } from '@hearthline/contracts/fields';
import { createSearchMatcher } from '@hearthline/contracts/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { isPermitted, type AgencyContext, type UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { findEmployeeIds } from '../directory/search';
import {
  buildEntriesRelation,
  queryCredentials,
  requireEmployeeAccess,
} from './credential-queries';
import { listAgencyTypes } from './credential-types';

const sortKeySchema = z.object({
  group: credentialGroupSchema,
  expiresOn: dateSchema.nullable(),
  employeeId: idSchema,
  id: z.guid(),
});

const URGENCY_ORDER = sql`
  array_position(${CREDENTIAL_GROUPS}::text[], list_group), coalesce(expires_on, 'infinity'),
  employee_name, id
`;

/** A rejected credential waits on its holder, so only that employee's list shows it. */
const AGENCY_LIST_CONDITION = sql`employee_active and list_group <> 'rejected'`;

function buildScopeCondition(
  context: UserContext,
  employeeId: string | undefined,
): RawBuilder<unknown> {
  if (employeeId) requireEmployeeAccess(context, employeeId);
  else if (isPermitted(context, 'credentials.manage')) return AGENCY_LIST_CONDITION;
  return sql`employee_id = ${employeeId ?? context.user.employeeId} and list_group is not null`;
}

export async function listCredentials(
  context: UserContext,
  query: CredentialListQuery,
): Promise<Page<Credential>> {
  const conditions = [buildScopeCondition(context, query.employeeId)];
  if (query.status) conditions.push(sql`list_group = ${query.status}`);
  if (query.search) {
    const employeeIds = await findEmployeeIds(context, query.search);
    const types = (await listAgencyTypes(context)).filter(createSearchMatcher(query.search));
    conditions.push(
      sql`(${matchAnyId('employeeId', employeeIds)} or type = any(${types}::text[]))`,
    );
  }
  const after = decodeCursor(query.cursor, sortKeySchema);
  if (after) {
    conditions.push(sql`(${URGENCY_ORDER}) > (
      ${CREDENTIAL_GROUPS.indexOf(after.group) + 1}, ${after.expiresOn ?? 'infinity'},
      (select name from employees where employees.id = ${after.employeeId}), ${after.id}
    )`);
  }

  const credentials = await queryCredentials(context, conditions, URGENCY_ORDER, query.limit + 1);
  return buildPage(credentials, query.limit, (credential) => {
    const { expiresOn, employeeId, id } = credential;
    return { group: getCredentialGroup(credential), expiresOn, employeeId, id };
  });
}

export async function getCredentialSummary(context: AgencyContext): Promise<CredentialSummary> {
  const groupCounts = CREDENTIAL_GROUPS.map((group) =>
    sql<number>`count(*) filter (where list_group = ${group})`.as<CredentialGroup>(group),
  );
  const { employeeCount, lapsedEmployeeCount, hasRequirements, ...counts } = await context.database
    .selectFrom(
      sql`(select * from ${buildEntriesRelation(context)} where ${AGENCY_LIST_CONDITION})`.as(
        'listed',
      ),
    )
    .select(groupCounts)
    .select([
      sql<number>`count(distinct employee_id) filter (where list_group <> 'pending')`.as(
        'employeeCount',
      ),
      sql<number>`count(distinct employee_id) filter (where list_group in ('expired', 'missing'))`.as(
        'lapsedEmployeeCount',
      ),
      sql<boolean>`exists (select from credential_requirements)`.as('hasRequirements'),
    ])
    .executeTakeFirstOrThrow();
  return {
    counts,
    employeeCount,
    readyEmployeeCount: employeeCount - lapsedEmployeeCount,
    hasRequirements,
  };
}
