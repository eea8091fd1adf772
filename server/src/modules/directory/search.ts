import { createSearchMatcher } from '@hearthline/contracts/search';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';

/** Client names are encrypted, so the agency's names are decrypted and matched in memory. */
async function findClientIds(
  { database, cipher }: AgencyContext,
  search: string,
): Promise<string[]> {
  const matchesSearch = createSearchMatcher(search);
  const clients = await database.selectFrom('clients').select(['id', 'name']).execute();
  return clients.filter(({ name }) => matchesSearch(cipher.decryptText(name))).map(({ id }) => id);
}

export async function findEmployeeIds(
  { database }: AgencyContext,
  search: string,
): Promise<string[]> {
  const matchesSearch = createSearchMatcher(search);
  const employees = await database.selectFrom('employees').select(['id', 'name']).execute();
  return employees.filter(({ name }) => matchesSearch(name)).map(({ id }) => id);
}

/** A condition on a table's `client_id` and `employee_id`: either person's name matches `search`. */
export async function matchPersonSearch(
  context: AgencyContext,
  search: string,
): Promise<RawBuilder<boolean>> {
  const matchesClient = matchAnyId('clientId', await findClientIds(context, search));
  const matchesEmployee = matchAnyId('employeeId', await findEmployeeIds(context, search));
  return sql`(${matchesClient} or ${matchesEmployee})`;
}
