import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { AgencyContext } from '../../infrastructure/context';
import { generateToken } from '../../infrastructure/encryption/tokens';
import { ValidationError } from '../../infrastructure/errors';

const MIN_DISTINCT_CHARACTER_COUNT = 5;
const COMMON_PASSWORDS = new Set(dictionary.passwords);

// Verified when an email has no password, so that the refusal takes as long as a wrong password's.
const placeholderHash = hash(generateToken());

/** True for a listed password, also when it is repeated or has digits and symbols appended. */
function isCommonPassword(password: string): boolean {
  const lowercase = password.toLowerCase();
  const withoutSuffix = lowercase.replace(/[^\p{L}]+$/u, '');
  const repeatedUnit = lowercase.replace(/^(.+?)\1+$/, '$1');
  return (
    new Set(lowercase).size < MIN_DISTINCT_CHARACTER_COUNT ||
    /^\d+$/.test(lowercase) ||
    [lowercase, withoutSuffix, repeatedUnit].some((variant) => COMMON_PASSWORDS.has(variant))
  );
}

/** Rejects a common password with an error on the request field `password`. */
export async function hashNewPassword(password: string): Promise<string> {
  if (isCommonPassword(password)) {
    throw new ValidationError(
      'That password is too common. Try a few unrelated words.',
      'password',
    );
  }
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  return verify(passwordHash ?? (await placeholderHash), password.normalize('NFKC'));
}

/** Invalidates the user's unused invitation or reset link. */
export async function deleteSetupToken(context: AgencyContext, userId: string): Promise<void> {
  await context.database.deleteFrom('setupTokens').where('userId', '=', userId).execute();
}

export async function savePasswordHash(
  context: AgencyContext,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await context.database
    .insertInto('accounts')
    .values({ userId, passwordHash })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ passwordHash }))
    .execute();
  await deleteSetupToken(context, userId);
}
