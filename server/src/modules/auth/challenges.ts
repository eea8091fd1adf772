import { randomInt, randomUUID } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
  type Account,
  type Challenge,
  type ChallengeAnswer,
  type Session,
} from '@hearthline/contracts/auth/schemas';
import { differenceInSeconds, subMinutes } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import type { SignInChallenges } from '../../infrastructure/database/schema.generated';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Dependencies } from '../../infrastructure/dependencies';
import { RequestError, UnauthenticatedError } from '../../infrastructure/errors';
import { recordAuditEvent } from '../audit/service';
import { createAccountScope, findActiveAccount } from './accounts';
import { auditFailedSignIn } from './failed-sign-ins';
import { createSignInCodeMail } from './mails';
import { startSession } from './sessions';
import { releaseSignInAttempt } from './throttling';

const MAX_ATTEMPT_COUNT = 5;
const MAX_SEND_COUNT = 5;

class ChallengeExpiredError extends UnauthenticatedError {
  constructor() {
    super('challenge_expired', 'Sign-in failed');
  }
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** The hashed text includes the challenge's id, so a code is valid for that challenge only. */
function bindCode(challengeId: string, code: string): string {
  return `${challengeId}:${code}`;
}

async function getChallengeAccount(
  dependencies: Dependencies,
  challengeId: string,
): Promise<Account> {
  const account = await findActiveAccount(
    dependencies,
    sql`users.id = (select user_id from sign_in_challenges where id = ${challengeId})`,
  );
  if (!account) throw new ChallengeExpiredError();
  return account;
}

/** The row lock makes concurrent attempts count one after the other. */
async function lockOpenChallenge(
  context: AgencyContext,
  challengeId: string,
): Promise<Selectable<SignInChallenges>> {
  const challenge = await context.database
    .selectFrom('signInChallenges')
    .selectAll()
    .where('id', '=', challengeId)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('sentAt', '>', subMinutes(context.now, SIGN_IN_CODE_LIFETIME_MINUTES).toISOString())
    .forUpdate()
    .executeTakeFirst();
  if (!challenge) throw new ChallengeExpiredError();
  return challenge;
}

export async function startChallenge(
  dependencies: Dependencies,
  account: Account,
): Promise<Challenge> {
  const challengeId = randomUUID();
  const code = generateCode();
  await runAgencyTransaction(
    createAccountScope(dependencies, account),
    ({ database, cipher, now }) =>
      database
        .insertInto('signInChallenges')
        .values({
          id: challengeId,
          userId: account.user.id,
          codeHash: cipher.computeKeyedHash(bindCode(challengeId, code)),
          sentAt: now,
        })
        .execute(),
  );
  await dependencies.mailer.sendMail(createSignInCodeMail(account.user, code));
  return { challengeId, mfaEnrolled: account.user.mfaEnrolled };
}

/** The new code replaces the old one. Attempts already made still count. */
export async function resendCode(dependencies: Dependencies, challengeId: string): Promise<void> {
  const account = await getChallengeAccount(dependencies, challengeId);
  const code = generateCode();
  await runAgencyTransaction(createAccountScope(dependencies, account), async (context) => {
    const challenge = await lockOpenChallenge(context, challengeId);
    if (challenge.sendCount >= MAX_SEND_COUNT) throw new ChallengeExpiredError();
    if (differenceInSeconds(context.now, challenge.sentAt) < SIGN_IN_CODE_RESEND_SECONDS) {
      throw new RequestError(
        429,
        'resend_too_soon',
        `Wait ${SIGN_IN_CODE_RESEND_SECONDS} seconds before asking for a new code`,
      );
    }

    await context.database
      .updateTable('signInChallenges')
      .set({
        codeHash: context.cipher.computeKeyedHash(bindCode(challenge.id, code)),
        sendCount: challenge.sendCount + 1,
        sentAt: context.now,
      })
      .where('id', '=', challengeId)
      .execute();
  });
  await dependencies.mailer.sendMail(createSignInCodeMail(account.user, code));
}

/** Uses up the challenge when the code is correct, and one attempt when it is not. */
async function consumeCode(
  context: AgencyContext,
  { challengeId, code }: ChallengeAnswer,
): Promise<boolean> {
  const challenge = await lockOpenChallenge(context, challengeId);
  if (context.cipher.matchesKeyedHash(bindCode(challenge.id, code), challenge.codeHash)) {
    await context.database.deleteFrom('signInChallenges').where('id', '=', challengeId).execute();
    return true;
  }

  await context.database
    .updateTable('signInChallenges')
    .set({ attemptCount: challenge.attemptCount + 1 })
    .where('id', '=', challengeId)
    .execute();
  auditFailedSignIn(context, challenge.userId);
  return false;
}

async function enrollSecondFactor(context: AgencyContext, userId: string): Promise<void> {
  await context.database
    .updateTable('accounts')
    .set({ mfaEnrolled: true })
    .where('userId', '=', userId)
    .execute();
  recordAuditEvent(context, { action: 'mfa_enroll', entity: 'user', entityId: userId });
}

export async function answerChallenge(
  dependencies: Dependencies,
  answer: ChallengeAnswer,
  { isEnrollment, ipAddress }: { isEnrollment: boolean; ipAddress: string },
): Promise<Session> {
  const account = await getChallengeAccount(dependencies, answer.challengeId);
  const { user, agency } = account;
  if (!user.mfaEnrolled && !isEnrollment) {
    throw new RequestError(403, 'mfa_not_enrolled', 'Set up two-step sign-in first');
  }

  // A wrong code returns instead of throwing, so that its attempt and audit event are committed.
  const session = await runAgencyTransaction(
    createAccountScope(dependencies, account),
    async (context) => {
      if (!(await consumeCode(context, answer))) return undefined;
      if (!user.mfaEnrolled) await enrollSecondFactor(context, user.id);
      return startSession(context, { agency, user: { ...user, mfaEnrolled: true } });
    },
  );
  if (!session) throw new UnauthenticatedError('wrong_code', 'Sign-in failed');

  await releaseSignInAttempt(dependencies, user.email, ipAddress);
  return session;
}
