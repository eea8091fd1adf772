import { emailSchema } from '@hearthline/contracts/fields';
import { Command } from 'commander';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../infrastructure/dependencies';
import { ValidationError } from '../infrastructure/errors';
import { findAccountRecord } from '../modules/auth/accounts';
import { resendInvitation } from '../modules/users/invitations';
import { sendPasswordReset } from '../modules/users/password-resets';
import { createCommandAction } from './command-action';
import { getOperatorScope } from './operator-scope';

async function sendSetupLink(
  dependencies: Dependencies,
  { email }: { email: string },
): Promise<string> {
  const record = await findAccountRecord(dependencies, sql`users.email = ${email}`);
  if (!record?.account) throw new ValidationError(`--email: no agency has the user ${email}`);
  const { user, agency } = record.account;
  if (!user.active) throw new ValidationError(`--email: the user ${email} is deactivated`);
  if (record.suspended)
    throw new ValidationError(`Agency ${agency.id} is suspended; run resume-agency first`);

  const scope = await getOperatorScope(dependencies, agency.id);
  if (record.passwordHash === null) {
    await resendInvitation(scope, user.id);
    return `Sent a new invitation to ${email}`;
  }
  await sendPasswordReset(scope, user.id);
  return `Sent a password reset to ${email}`;
}

export const resetPasswordCommand = new Command('reset-password')
  .description('Email a password reset, or a new invitation to a user who has no password yet')
  .requiredOption('--email <email>', "the user's email address")
  .action(createCommandAction(z.object({ email: emailSchema }), sendSetupLink));
