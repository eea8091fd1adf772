import {
  versionNumberSchema,
  type Policy,
  type PolicyContent,
  type PolicyCounts,
  type PolicyDetail,
  type PolicyListQuery,
  type PolicyVersion,
  type PolicyVersionDetail,
} from '@hearthline/contracts/compliance/policy-schemas';
import { POLICY_STATUSES } from '@hearthline/contracts/compliance/vocabulary';
import type { Page, PageQuery } from '@hearthline/contracts/fields';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { buildPage, decodeCursor } from '../../../infrastructure/database/pagination';
import { NotFoundError } from '../../../infrastructure/errors';
import { paginateInMemory } from '../../../infrastructure/paginate-in-memory';

const VERSION_COLUMNS = [
  'policyVersions.id',
  'version',
  'title',
  'displayName as editedByName',
  'editedAt',
  'publishedAt',
  'restoredFromVersion',
] as const;

async function queryPolicies(
  { database, cipher }: AgencyContext,
  condition: RawBuilder<boolean>,
): Promise<Policy[]> {
  const rows = await database
    .selectFrom('policies')
    .innerJoin('policyVersions', (join) =>
      join.onRef('policyId', '=', 'policies.id').onRef('version', '=', 'currentVersion'),
    )
    .innerJoin('users', 'users.id', 'editedBy')
    .select(['policies.id', 'status', 'currentVersion', 'publishedVersion'])
    .select(['title', 'displayName as editedByName', 'editedAt'])
    .where(condition)
    .execute();
  return rows.map((row) => ({ ...row, title: cipher.decryptText(row.title) }));
}

async function queryVersionDetails(
  { database, cipher }: AgencyContext,
  condition: RawBuilder<boolean>,
): Promise<PolicyVersionDetail[]> {
  const rows = await database
    .selectFrom('policyVersions')
    .innerJoin('users', 'users.id', 'editedBy')
    .select([...VERSION_COLUMNS, 'content'])
    .where(condition)
    .execute();
  return rows.map(({ content, ...row }) => ({
    ...row,
    title: cipher.decryptText(row.title),
    ...cipher.decryptJson<PolicyContent>(content),
  }));
}

export async function listPolicies(
  context: AgencyContext,
  query: PolicyListQuery,
): Promise<Page<Policy>> {
  return paginateInMemory(await queryPolicies(context, sql`true`), query, {
    getSortText: ({ title }) => title,
    matchesFilter: ({ status }) => !query.status || status === query.status,
  });
}

export function getPolicyCounts({ database }: AgencyContext): Promise<PolicyCounts> {
  return database
    .selectFrom('policies')
    .select(({ fn }) =>
      POLICY_STATUSES.map((status) =>
        fn.countAll<number>().filterWhere('status', '=', status).as(status),
      ),
    )
    .executeTakeFirstOrThrow();
}

export async function getPolicy(context: AgencyContext, id: string): Promise<Policy> {
  const [policy] = await queryPolicies(context, sql`policies.id = ${id}`);
  if (!policy) throw new NotFoundError('Policy');
  return policy;
}

export async function getPolicyVersion(
  context: AgencyContext,
  policyId: string,
  version: number,
): Promise<PolicyVersionDetail> {
  const [detail] = await queryVersionDetails(
    context,
    sql`policy_id = ${policyId} and version = ${version}`,
  );
  if (!detail) throw new NotFoundError('Policy version');
  return detail;
}

export async function getPolicyDetail(context: AgencyContext, id: string): Promise<PolicyDetail> {
  const policy = await getPolicy(context, id);
  const { html, blocks } = await getPolicyVersion(context, id, policy.currentVersion);
  return { ...policy, html, blocks };
}

export async function listVersionsInForce(context: AgencyContext): Promise<PolicyVersionDetail[]> {
  const versions = await queryVersionDetails(
    context,
    sql`(policy_id, version) in (select id, published_version from policies)`,
  );
  return versions.toSorted((first, second) => first.title.localeCompare(second.title));
}

export async function listPolicyVersions(
  context: AgencyContext,
  policyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PolicyVersion>> {
  const { currentVersion } = await getPolicy(context, policyId);
  const rows = await context.database
    .selectFrom('policyVersions')
    .innerJoin('users', 'users.id', 'editedBy')
    .select(VERSION_COLUMNS)
    .where('policyId', '=', policyId)
    .where('version', '<', decodeCursor(cursor, versionNumberSchema) ?? currentVersion + 1)
    .orderBy('version', 'desc')
    .limit(limit + 1)
    .execute();
  const versions = rows.map((row) => ({ ...row, title: context.cipher.decryptText(row.title) }));
  return buildPage(versions, limit, ({ version }) => version);
}
