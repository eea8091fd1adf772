import type { SetupBody } from '@hearthline/contracts/auth/schemas';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Dependencies } from '../../infrastructure/dependencies';
import { generateToken, hashToken } from '../../infrastructure/encryption/tokens';
import { ValidationError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { revokeUserDevices } from './account/revoke-devices';
import { createAccountScope, findActiveAccount } from './accounts';
import { hashNewPassword, savePasswordHash } from './passwords';
import { resetAccountAttempts } from './throttling';

export const SETUP_TOKEN_LIFETIME_DAYS = 7;

const INVALID_TOKEN_MESSAGE = 'This setup code is wrong, used or expired. Ask for a new email.';

/** Returns the token to email. It replaces the user's previous token. */
export async function issueSetupToken(context: AgencyContext, userId: string): Promise<string> {
  const token = generateToken();
  const values = {
    tokenHash: hashToken(token),
    expiresAt: addHours(context.now, SETUP_TOKEN_LIFETIME_DAYS * 24),
  };
  await context.database
    .insertInto('setupTokens')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.columns(['agencyId', 'userId']).doUpdateSet(values))
    .execute();
  return token;
}

export async function setPasswordWithToken(
  dependencies: Dependencies,
  { token, password }: SetupBody,
): Promise<{ email: string }> {
  const tokenHash = hashToken(token);
  const account = await findActiveAccount(
    dependencies,
    sql`users.id = (
      select user_id from setup_tokens where token_hash = ${tokenHash} and expires_at > ${new Date()}
    )`,
  );
  if (!account) throw new ValidationError(INVALID_TOKEN_MESSAGE, 'token');

  const { id: userId, email } = account.user;
  const passwordHash = await hashNewPassword(password);
  await runAgencyTransaction(createAccountScope(dependencies, account), async (context) => {
    const deletion = await context.database
      .deleteFrom('setupTokens')
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    if (deletion.numDeletedRows === 0n) throw new ValidationError(INVALID_TOKEN_MESSAGE, 'token');

    await savePasswordHash(context, userId, passwordHash);
    await revokeUserDevices(context, userId);
    recordAuditEvent(context, { action: 'password_set', entity: 'user', entityId: userId });
    publishChange(context, 'users');
  });
  // Guesses at a forgotten password must not lock out the new one.
  await resetAccountAttempts(dependencies, email);
  return { email };
}
