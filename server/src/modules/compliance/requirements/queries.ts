import {
  REQUIREMENT_ORIGINS,
  type Requirement,
  type RequirementFilter,
  type RequirementListQuery,
  type RequirementSummary,
} from '@hearthline/contracts/compliance/requirement-schemas';
import { CATEGORY_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import type { Page } from '@hearthline/contracts/fields';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../../infrastructure/context';
import { NotFoundError } from '../../../infrastructure/errors';
import { paginateInMemory } from '../../../infrastructure/paginate-in-memory';
import { IS_NOT_VOID, IS_PENDING, REQUIREMENT_ID } from '../obligations/queries';

type Coverage = Pick<Requirement, 'obligationCount' | 'nextDueDate'>;
type Definition = Omit<Requirement, keyof Coverage>;

const NO_COVERAGE: Coverage = { obligationCount: 0, nextDueDate: null };

/** An agency that has not chosen its license types sees every entry. */
const MATCHES_LICENSE_TYPES = sql<boolean>`
  coalesce(license_types && (select array_agg(license_type) from agency_licenses), true)
`;

const FILTER_PREDICATES: Record<RequirementFilter, (requirement: Requirement) => boolean> = {
  all: () => true,
  tracked: ({ obligationCount }) => obligationCount > 0,
  untracked: ({ obligationCount }) => obligationCount === 0,
  adoptable: ({ obligationCount, scope, recurrence }) =>
    obligationCount === 0 && scope === 'agency' && recurrence !== 'none',
};

async function queryCatalog(
  { database }: AgencyContext,
  condition: RawBuilder<boolean>,
): Promise<Definition[]> {
  const rows = await database
    .selectFrom('catalogRequirements')
    .select(['id', 'state', 'code', 'title', 'category', 'recurrence', 'intervalDays'])
    .select(['scope', 'appliesTo', 'needsVerification'])
    .where(condition)
    .execute();
  return rows.map((row) => ({ ...row, origin: row.state === 'US' ? 'federal' : 'state' }));
}

async function queryAgencyRequirements(
  { database, cipher, agency }: AgencyContext,
  condition: RawBuilder<boolean> = sql`true`,
): Promise<Definition[]> {
  const rows = await database
    .selectFrom('agencyRequirements')
    .select(['id', 'code', 'title', 'category', 'recurrence'])
    .where(condition)
    .execute();
  return rows.map((row) => ({
    ...row,
    origin: 'agency',
    state: agency.state,
    code: cipher.decryptText(row.code),
    title: cipher.decryptText(row.title),
    intervalDays: null,
    scope: 'agency',
    appliesTo: null,
    needsVerification: false,
  }));
}

async function addCoverage(
  { database }: AgencyContext,
  definitions: Definition[],
): Promise<Requirement[]> {
  const rows = await database
    .selectFrom('obligations')
    .select([
      REQUIREMENT_ID.as('requirementId'),
      sql<number>`count(*)`.as('obligationCount'),
      sql<string | null>`min(due_date) filter (where ${IS_PENDING})`.as('nextDueDate'),
    ])
    .where(IS_NOT_VOID)
    .groupBy('requirementId')
    .execute();
  const coverageById = new Map(
    rows.map(({ requirementId, ...coverage }) => [requirementId, coverage]),
  );
  return definitions.map((definition) => ({
    ...definition,
    ...(coverageById.get(definition.id) ?? NO_COVERAGE),
  }));
}

async function listApplicableRequirements(context: AgencyContext): Promise<Requirement[]> {
  return addCoverage(context, [
    ...(await queryAgencyRequirements(context)),
    ...(await queryCatalog(
      context,
      sql`state in ('US', ${context.agency.state}) and ${MATCHES_LICENSE_TYPES}`,
    )),
  ]);
}

/** Finds any catalog entry, since an obligation keeps its link when the license types change. */
export async function getRequirement(context: AgencyContext, id: string): Promise<Requirement> {
  const [requirement] = await addCoverage(context, [
    ...(await queryAgencyRequirements(context, sql`id = ${id}`)),
    ...(await queryCatalog(context, sql`id = ${id}`)),
  ]);
  if (!requirement) throw new NotFoundError('Requirement');
  return requirement;
}

export async function listRequirements(
  context: AgencyContext,
  query: RequirementListQuery,
): Promise<Page<Requirement>> {
  return paginateInMemory(await listApplicableRequirements(context), query, {
    getSortText: ({ origin, code }) => `${REQUIREMENT_ORIGINS.indexOf(origin)} ${code}`,
    getSearchText: ({ code, title, category }) => `${code} ${title} ${CATEGORY_LABELS[category]}`,
    matchesFilter: FILTER_PREDICATES[query.filter],
  });
}

export async function getRequirementSummary(context: AgencyContext): Promise<RequirementSummary> {
  const requirements = await listApplicableRequirements(context);
  const licenses = await context.database
    .selectFrom('agencyLicenses')
    .select('licenseType')
    .orderBy('licenseType')
    .execute();
  const countRequirements = (filter: RequirementFilter): number =>
    requirements.filter(FILTER_PREDICATES[filter]).length;
  return {
    counts: {
      all: requirements.length,
      tracked: countRequirements('tracked'),
      untracked: countRequirements('untracked'),
      adoptable: countRequirements('adoptable'),
    },
    hasStateEntries: requirements.some(({ origin }) => origin === 'state'),
    licenseTypes: licenses.map(({ licenseType }) => licenseType),
  };
}
