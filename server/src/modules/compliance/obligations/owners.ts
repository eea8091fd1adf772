import type { AgencyContext } from '../../../infrastructure/context';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { listRecipientIds } from '../../notifications/recipients';

/** The users who can be responsible for an obligation. */
export function listEligibleOwnerIds(context: AgencyContext): Promise<string[]> {
  return listRecipientIds(context, { permission: 'compliance.manage' });
}

export async function listEligibleOwners(
  context: AgencyContext,
): Promise<{ id: string; displayName: string }[]> {
  return context.database
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where(matchAnyId('id', await listEligibleOwnerIds(context)))
    .orderBy('displayName')
    .execute();
}
