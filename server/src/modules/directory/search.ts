import { createSearchMatcher } from '@hearthline/contracts/search';
import type { AgencyContext } from '../../infrastructure/context';

/** Client names are encrypted, so the agency's names are decrypted and matched in memory. */
export async function findClientIds(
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
