import type { Role } from '@hearthline/contracts/permissions';
import type { AgencyContext } from '../../infrastructure/context';
import { ConflictError } from '../../infrastructure/errors';
import { recordAuditEvent } from '../audit/service';

interface NewUser {
  email: string;
  displayName: string;
  role: Role;
  employeeId?: string;
}

/** Returns the new user's id. The user cannot sign in until a password is set. */
export async function createUser(context: AgencyContext, newUser: NewUser): Promise<string> {
  const user = await context.database
    .insertInto('users')
    .values({ ...newUser, createdAt: context.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user)
    throw new ConflictError('email_in_use', 'That email address already has an account', 'email');

  await recordAuditEvent(context, {
    action: 'invite',
    entity: 'user',
    entityId: user.id,
    details: { role: newUser.role },
  });
  return user.id;
}
