import type { Role } from '@hearthline/contracts/permissions';
import type { NewUser, User, UserChanges } from '@hearthline/contracts/users/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import { ConflictError, ValidationError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent, type AuditEntry } from '../audit/service';
import { revokeUserDevices } from '../auth/account/revoke-devices';
import { deleteSetupToken } from '../auth/passwords';
import { getUser } from './queries';

// One lock for all of an agency's users: the last-owner and employee-link rules span several rows.
const USERS_LOCK_NAME = 'users';

export async function lockUser(context: AgencyContext, userId: string): Promise<User> {
  await acquireAgencyLock(context, USERS_LOCK_NAME);
  const user = await getUser(context, userId);
  if (user.status === 'revoked') {
    throw new ConflictError('invitation_revoked', 'This invitation was revoked. Send a new one.');
  }
  return user;
}

function validateFinanceAccess(role: Role, financeAccess: boolean | undefined): void {
  if (financeAccess && role !== 'admin') {
    throw new ValidationError('Only an administrator can be given finance access', 'financeAccess');
  }
}

async function requireUnlinkedEmployee(context: AgencyContext, employeeId: string): Promise<void> {
  const linkedUser = await context.database
    .selectFrom('users')
    .select('displayName')
    .where('employeeId', '=', employeeId)
    .executeTakeFirst();
  if (linkedUser) {
    throw new ConflictError(
      'employee_linked',
      `That employee is already linked to ${linkedUser.displayName}’s account`,
      'employeeId',
    );
  }
}

/** An invited owner does not count: the invitation may never be accepted. */
async function requireOtherOwner(context: AgencyContext, userId: string): Promise<void> {
  const otherOwner = await context.database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .select('users.id')
    .where('users.role', '=', 'owner')
    .where('users.active', '=', true)
    .where('users.id', '<>', userId)
    .executeTakeFirst();
  if (!otherOwner) {
    throw new ConflictError(
      'last_owner',
      'An agency needs one active owner. Make someone else an owner first.',
    );
  }
}

/** Returns the new user's id. The user cannot sign in until a password is set. */
export async function createUser(context: AgencyContext, newUser: NewUser): Promise<string> {
  validateFinanceAccess(newUser.role, newUser.financeAccess);
  await acquireAgencyLock(context, USERS_LOCK_NAME);
  if (newUser.employeeId) await requireUnlinkedEmployee(context, newUser.employeeId);

  const user = await context.database
    .insertInto('users')
    .values({ ...newUser, createdAt: context.now })
    .onConflict((conflict) =>
      conflict.column('email').where('invitationRevokedAt', 'is', null).doNothing(),
    )
    .returning('id')
    .executeTakeFirst();
  if (!user)
    throw new ConflictError('email_in_use', 'That email address already has an account', 'email');

  recordAuditEvent(context, {
    action: 'invite',
    entity: 'user',
    entityId: user.id,
    details: { role: newUser.role, ...(newUser.financeAccess && { financeAccess: true }) },
  });
  publishChange(context, 'users');
  return user.id;
}

function listAuditedChanges(oldUser: User, user: User): Pick<AuditEntry, 'action' | 'details'>[] {
  const changes: Pick<AuditEntry, 'action' | 'details'>[] = [];
  if (user.displayName !== oldUser.displayName) {
    changes.push({ action: 'update', details: { field: 'name' } });
  }
  if (user.employeeId !== oldUser.employeeId) {
    changes.push({
      action: 'update',
      details: { field: 'linked_employee', employeeId: user.employeeId },
    });
  }
  if (user.financeAccess !== oldUser.financeAccess) {
    changes.push({
      action: 'finance_access_change',
      details: { financeAccess: user.financeAccess },
    });
  }
  if (user.role !== oldUser.role) {
    changes.push({ action: 'role_change', details: { oldRole: oldUser.role, newRole: user.role } });
  }
  if (user.active !== oldUser.active) {
    changes.push({ action: user.active ? 'reactivate' : 'deactivate' });
  }
  return changes;
}

export async function updateUser(
  context: AgencyContext,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  const oldUser = await lockUser(context, userId);
  const { displayName, role, financeAccess, active, employeeId } = { ...oldUser, ...changes };
  validateFinanceAccess(role, changes.financeAccess);
  if (oldUser.role === 'owner' && (role !== 'owner' || !active)) {
    await requireOtherOwner(context, userId);
  }
  if (employeeId && employeeId !== oldUser.employeeId) {
    await requireUnlinkedEmployee(context, employeeId);
  }

  await context.database
    .updateTable('users')
    .set({
      displayName,
      role,
      active,
      employeeId,
      // The grant ends with the admin role, so that a later return to that role does not restore it.
      financeAccess: financeAccess && role === 'admin',
      ...(!active && { passwordResetRequestedAt: null }),
    })
    .where('id', '=', userId)
    .execute();
  if (!active) {
    await deleteSetupToken(context, oldUser.id);
    await revokeUserDevices(context, oldUser.id);
  }

  const user = await getUser(context, userId);
  for (const change of listAuditedChanges(oldUser, user)) {
    recordAuditEvent(context, { ...change, entity: 'user', entityId: user.id });
  }
  publishChange(context, 'users');
  if (employeeId !== oldUser.employeeId) publishChange(context, 'credentials', [user.id]);
  return user;
}

export async function setResetRequestTime(
  context: AgencyContext,
  userId: string,
  passwordResetRequestedAt: Date | null,
): Promise<void> {
  await context.database
    .updateTable('users')
    .set({ passwordResetRequestedAt })
    .where('id', '=', userId)
    .execute();
  publishChange(context, 'users');
}
