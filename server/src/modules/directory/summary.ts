import type { DirectorySummary, RosterSummary } from '@hearthline/contracts/directory/schemas';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';

// A FHIR source is pulled every hour; files are imported when the agency gets to it.
const FHIR_STALE_HOURS = 3;
const DEFAULT_STALE_HOURS = 7 * 24;

const ACTIVE_CONDITIONS = { employees: sql`active`, clients: sql`status = 'active'` };

function getRosterSummary(
  { database }: AgencyContext,
  table: 'employees' | 'clients',
  staleBefore: Date,
): Promise<RosterSummary> {
  const isActive = ACTIVE_CONDITIONS[table];
  return database
    .selectFrom(table)
    .select([
      sql<number>`count(*) filter (where ${isActive})`.as('activeCount'),
      sql<number>`count(*) filter (where not ${isActive})`.as('inactiveCount'),
      sql<string | null>`max(synced_at)`.as('lastSyncedAt'),
      sql<boolean>`coalesce(max(synced_at) < ${staleBefore}, false)`.as('isStale'),
    ])
    .executeTakeFirstOrThrow();
}

/** Spellings that differ only in letter case are one discipline, with one `key`. */
export function listDisciplines({
  database,
}: AgencyContext): Promise<{ key: string; discipline: string; employeeCount: number }[]> {
  return database
    .selectFrom('employees')
    .select([
      sql<string>`lower(discipline)`.as('key'),
      sql<string>`mode() within group (order by discipline)`.as('discipline'),
      sql<number>`count(*)`.as('employeeCount'),
    ])
    .where('active', '=', true)
    .groupBy('key')
    .orderBy('key')
    .execute();
}

export async function getDirectorySummary(context: AgencyContext): Promise<DirectorySummary> {
  const fhirSource = await context.database
    .selectFrom('fhirSources')
    .select('agencyId')
    .executeTakeFirst();
  const staleBefore = subHours(context.now, fhirSource ? FHIR_STALE_HOURS : DEFAULT_STALE_HOURS);
  return {
    employees: await getRosterSummary(context, 'employees', staleBefore),
    clients: await getRosterSummary(context, 'clients', staleBefore),
    disciplines: (await listDisciplines(context)).map(({ discipline }) => discipline),
  };
}
