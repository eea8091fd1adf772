import type { AgencyContext } from '../../infrastructure/context';
import { NotFoundError } from '../../infrastructure/errors';

export async function requirePerson(
  { database }: AgencyContext,
  table: 'clients' | 'employees',
  id: string,
): Promise<void> {
  const person = await database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!person) throw new NotFoundError(table === 'clients' ? 'Client' : 'Employee');
}
