import { randomUUID } from 'node:crypto';
import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import { generateToken, hashToken } from '@hearthline/server/infrastructure/encryption/tokens';
import { getZonedDate } from '@hearthline/server/infrastructure/time-zones';
import { hashNewPassword } from '@hearthline/server/modules/auth/passwords';
import { getTestServer } from '../support/test-server';
import { TEST_PASSWORD } from '../support/test-password';

const passwordHash = hashNewPassword(TEST_PASSWORD);

export function createAgencyScope(agency) {
  return { dependencies: getTestServer().dependencies, agency, actor: { type: 'operator' } };
}

export function runInAgency(agency, callback) {
  return runAgencyTransaction(createAgencyScope(agency), callback);
}

/** `buildValues` receives the transaction's context, for its `cipher`, `now` and `today`. */
export function insertRow(agency, table, buildValues) {
  return runInAgency(agency, (context) =>
    context.database
      .insertInto(table)
      .values(buildValues(context))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export function listRows(agency, table) {
  return runInAgency(agency, ({ database }) => database.selectFrom(table).selectAll().execute());
}

export async function updateRow(table, id, values) {
  await getTestServer()
    .dependencies.database.updateTable(table)
    .set(values)
    .where('id', '=', id)
    .execute();
}

export function getAgencyToday(agency) {
  return getZonedDate(new Date(), agency.timezone);
}

export async function createAgency(overrides = {}) {
  const agency = {
    id: randomUUID(),
    name: 'Pecan Grove Home Care',
    state: 'TX',
    timezone: 'America/Chicago',
    ...overrides,
  };
  await insertRow(agency, 'agencies', ({ now }) => ({ ...agency, createdAt: now }));
  return agency;
}

/** A user whose password is `TEST_PASSWORD`. */
export async function createUser(agency, { mfaEnrolled = true, ...overrides } = {}) {
  const user = await insertRow(agency, 'users', ({ now }) => ({
    email: `${randomUUID()}@agency.example`,
    displayName: 'Dana Whitfield',
    role: 'owner',
    createdAt: now,
    ...overrides,
  }));
  const account = { userId: user.id, passwordHash: await passwordHash, mfaEnrolled };
  await insertRow(agency, 'accounts', () => account);
  return user;
}

export async function createSessionToken(agency, user) {
  const token = generateToken();
  await insertRow(agency, 'sessions', ({ now }) => ({
    userId: user.id,
    tokenHash: hashToken(token),
    createdAt: now,
    lastSeenAt: now,
  }));
  return token;
}

export function findLatestMail(email) {
  return getTestServer().inbox.findLatestMail(email);
}
