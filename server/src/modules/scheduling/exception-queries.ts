import type { ShiftException } from '@hearthline/contracts/scheduling/schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { NotFoundError } from '../../infrastructure/errors';

/** A condition on `shifts`. */
export const hasOpenException = sql<boolean>`shifts.id in (
  select shift_id from shift_exceptions where resolved_at is null
)`;

export async function listExceptions(
  context: AgencyContext,
  idColumn: 'id' | 'shiftId',
  id: string,
): Promise<ShiftException[]> {
  const rows = await context.database
    .selectFrom('shiftExceptions')
    .leftJoin('users', 'users.id', 'shiftExceptions.resolvedBy')
    .select(['shiftExceptions.id', 'shiftId', 'type', 'magnitude', 'note'])
    .select(['resolvedAt', 'resolvedBy', 'users.displayName as resolvedByName'])
    .where(`shiftExceptions.${idColumn}`, '=', id)
    .orderBy('type')
    .execute();

  return rows.map((row) => ({
    ...row,
    status: row.resolvedAt ? 'resolved' : 'open',
    note: context.cipher.decryptText(row.note),
  }));
}

export async function getException(
  context: AgencyContext,
  exceptionId: string,
): Promise<ShiftException> {
  const [exception] = await listExceptions(context, 'id', exceptionId);
  if (!exception) throw new NotFoundError('Exception');
  return exception;
}
