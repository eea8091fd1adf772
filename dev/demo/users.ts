import { randomUUID } from 'node:crypto';
import type { UserContext } from '@hearthline/server/infrastructure/context';
import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { createAccountScope, findActiveAccount } from '@hearthline/server/modules/auth/accounts';
import { hashNewPassword } from '@hearthline/server/modules/auth/passwords';
import { createUser } from '@hearthline/server/modules/users/service';
import { sql } from 'kysely';
import { DEMO_AGENCY, DEMO_PASSWORD, TEST_LOGINS } from './logins';

const OTHER_STAFF = ['Tanya Brooks', 'Luis Ortega', 'Keisha Grant', 'Jo Albright'].map(
  (displayName) => ({
    agency: DEMO_AGENCY,
    role: 'staff' as const,
    displayName,
    email: `${displayName.split(' ')[0]?.toLowerCase()}@bluebonnet.example`,
  }),
);

/** Links each user to the employee of the same name, where there is one. */
export async function seedUsers(dependencies: Dependencies): Promise<void> {
  const passwordHash = await hashNewPassword(DEMO_PASSWORD);
  for (const { agency, ...user } of [...Object.values(TEST_LOGINS), ...OTHER_STAFF]) {
    await runAgencyTransaction(
      { dependencies, agency, actor: { type: 'operator' } },
      async (context) => {
        const employee = await context.database
          .selectFrom('employees')
          .select('id')
          .where('name', '=', user.displayName)
          .executeTakeFirst();
        const userId = await createUser(context, { ...user, employeeId: employee?.id });
        await context.database
          .insertInto('accounts')
          .values({ userId, passwordHash, mfaEnrolled: agency === DEMO_AGENCY })
          .execute();
      },
    );
  }
}

/** Runs `callback` in a transaction as the seeded user with this email address. */
export async function runAsUser<Result>(
  dependencies: Dependencies,
  { email }: { email: string },
  callback: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  const account = await findActiveAccount(dependencies, sql`users.email = ${email}`);
  if (!account) throw new Error(`No active user has the email ${email}`);
  return runAgencyTransaction(
    { ...createAccountScope(dependencies, account), user: account.user, sessionId: randomUUID() },
    callback,
  );
}
