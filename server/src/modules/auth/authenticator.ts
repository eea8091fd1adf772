import type { Account } from '@hearthline/contracts/auth/schemas';
import type { RouteDefinition } from '@hearthline/contracts/routes';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AgencyScope, Principal, UserPrincipal } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Dependencies } from '../../infrastructure/dependencies';
import { hashToken } from '../../infrastructure/encryption/tokens';
import { NotPermittedError } from '../../infrastructure/errors';
import type { Authenticator } from '../../infrastructure/server-module';
import { recordAuditEvent } from '../audit/service';
import { accountJson } from './accounts';
import { API_KEY_PREFIX, authenticateApiKey } from './api-keys';
import { joinValidSessions } from './sessions';

// Activity within these intervals of the last recorded one does not write to the session's row.
// The second exceeds the app's heartbeat interval, so a phone's socket events never write it.
const REQUEST_RESOLUTION_MS = 10_000;
export const SOCKET_RESOLUTION_MS = 90_000;

interface SessionRow {
  id: string;
  lastSeenAt: string;
  account: Account;
}

async function listValidSessions(
  { database }: Dependencies,
  condition: Expression<SqlBool>,
): Promise<SessionRow[]> {
  const { rows } = await sql<SessionRow>`
    select sessions.id, sessions.last_seen_at, ${accountJson} as account
    from ${joinValidSessions(new Date())} join accounts on accounts.user_id = sessions.user_id
    where ${condition}
  `.execute(database);
  return rows;
}

function toPrincipal({ id, account: { user, agency } }: SessionRow): UserPrincipal {
  return { sessionId: id, user, agency, actor: { type: 'user', user } };
}

async function authenticateSession(
  dependencies: Dependencies,
  token: string,
  lastSeenResolutionMs: number,
): Promise<UserPrincipal | undefined> {
  const [session] = await listValidSessions(
    dependencies,
    sql`sessions.token_hash = ${hashToken(token)}`,
  );
  if (!session) return undefined;

  if (Date.now() - Date.parse(session.lastSeenAt) > lastSeenResolutionMs) {
    await dependencies.database
      .updateTable('sessions')
      .set({ lastSeenAt: new Date() })
      .where('id', '=', session.id)
      .execute();
  }
  return toPrincipal(session);
}

async function loadSessionPrincipals(
  dependencies: Dependencies,
  sessionIds: string[],
): Promise<Map<string, UserPrincipal>> {
  const sessions = await listValidSessions(dependencies, matchAnyId('sessions.id', sessionIds));
  return new Map(sessions.map((session) => [session.id, toPrincipal(session)]));
}

function recordAccessDenied(scope: AgencyScope, operationName: string): Promise<void> {
  return runAgencyTransaction(scope, (context) =>
    recordAuditEvent(context, {
      action: 'access_denied',
      entity: 'route',
      entityId: operationName,
    }),
  );
}

async function authenticateRequest(
  dependencies: Dependencies,
  token: string,
  route: RouteDefinition,
): Promise<Principal | undefined> {
  if (!token.startsWith(API_KEY_PREFIX)) {
    return authenticateSession(dependencies, token, REQUEST_RESOLUTION_MS);
  }

  const principal = await authenticateApiKey(dependencies, token);
  if (principal && !route.acceptsApiKey) {
    await recordAccessDenied({ dependencies, ...principal }, `${route.method} ${route.path}`);
    throw new NotPermittedError();
  }
  return principal;
}

export const authenticator: Authenticator = {
  authenticateRequest,
  authenticateSocket: (dependencies, token) =>
    authenticateSession(dependencies, token, SOCKET_RESOLUTION_MS),
  loadSessionPrincipals,
  recordAccessDenied,
};
