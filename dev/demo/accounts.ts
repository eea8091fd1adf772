import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { createApiKey } from '@hearthline/server/modules/auth/api-keys';
import { issueSetupToken } from '@hearthline/server/modules/auth/password-setup';
import { hashNewPassword, savePasswordHash } from '@hearthline/server/modules/auth/passwords';
import { requestPasswordReset } from '@hearthline/server/modules/users/password-resets';
import { createUser, updateUser } from '@hearthline/server/modules/users/service';
import { backdateContext } from './backdate-context';
import { DEMO_PASSWORD, TEST_LOGINS } from './logins';
import { runAsUser } from './users';

/** Adds an API key, a former administrator, a pending invitation and a password reset request. */
export async function seedAccounts(dependencies: Dependencies): Promise<void> {
  const passwordHash = await hashNewPassword(DEMO_PASSWORD);
  await runAsUser(dependencies, TEST_LOGINS.owner, async (context) => {
    await createApiKey(backdateContext(context, 85), 'Scheduling system');
    await context.database.updateTable('apiKeys').set({ lastUsedAt: context.now }).execute();

    const formerUserId = await createUser(backdateContext(context, 80), {
      displayName: 'Walter Simmons',
      email: 'walter@bluebonnet.example',
      role: 'admin',
    });
    await savePasswordHash(context, formerUserId, passwordHash);
    await updateUser(backdateContext(context, 8), formerUserId, { role: 'staff' });
    await updateUser(backdateContext(context, 2), formerUserId, { active: false });

    const invitedUserId = await createUser(backdateContext(context, 1), {
      displayName: 'Nina Castellanos',
      email: 'nina@bluebonnet.example',
      role: 'admin',
    });
    await issueSetupToken(backdateContext(context, 1), invitedUserId);
  });
  await requestPasswordReset(dependencies, 'luis@bluebonnet.example', '127.0.0.1');
}
