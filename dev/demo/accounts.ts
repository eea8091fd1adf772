import type { UserContext } from '@hearthline/server/infrastructure/context';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { createApiKey } from '@hearthline/server/modules/auth/api-keys';
import { issueSetupToken } from '@hearthline/server/modules/auth/password-setup';
import { hashNewPassword, savePasswordHash } from '@hearthline/server/modules/auth/passwords';
import { requestPasswordReset } from '@hearthline/server/modules/users/password-resets';
import { createUser, updateUser } from '@hearthline/server/modules/users/service';
import { subHours } from 'date-fns';
import { DEMO_PASSWORD, TEST_LOGINS } from './logins';
import { runAsUser } from './users';

/** Adds an API key, a former administrator, a pending invitation and a password reset request. */
export async function seedAccounts(dependencies: Dependencies): Promise<void> {
  const passwordHash = await hashNewPassword(DEMO_PASSWORD);
  await runAsUser(dependencies, TEST_LOGINS.owner, async (context) => {
    const backdateContext = (hourCount: number): UserContext => ({
      ...context,
      now: subHours(context.now, hourCount),
    });
    await createApiKey(backdateContext(2000), 'Scheduling system');
    await context.database.updateTable('apiKeys').set({ lastUsedAt: context.now }).execute();

    const formerUserId = await createUser(backdateContext(1900), {
      displayName: 'Walter Simmons',
      email: 'walter@bluebonnet.example',
      role: 'admin',
    });
    await savePasswordHash(context, formerUserId, passwordHash);
    await updateUser(backdateContext(200), formerUserId, { role: 'staff' });
    await updateUser(backdateContext(50), formerUserId, { active: false });

    const invitedUserId = await createUser(backdateContext(26), {
      displayName: 'Nina Castellanos',
      email: 'nina@bluebonnet.example',
      role: 'admin',
    });
    await issueSetupToken(backdateContext(26), invitedUserId);
  });
  await requestPasswordReset(dependencies, 'luis@bluebonnet.example', '127.0.0.1');
}
