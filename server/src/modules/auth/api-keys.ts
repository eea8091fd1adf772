import type { ApiKey, CreatedApiKey } from '@hearthline/contracts/auth/api-keys';
import type { AgencyContext, Principal } from '../../infrastructure/context';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import type { Dependencies } from '../../infrastructure/dependencies';
import { generateToken, hashToken } from '../../infrastructure/encryption/tokens';
import { ConflictError, NotFoundError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';

/** Distinguishes an API key from a session token. */
export const API_KEY_PREFIX = 'hearthline_';

const KEY_SUFFIX_LENGTH = 4;
const MAX_KEY_COUNT = 20;
const API_KEY_COLUMNS = ['id', 'name', 'keySuffix', 'createdAt', 'lastUsedAt'] as const;

export function listApiKeys(context: AgencyContext): Promise<ApiKey[]> {
  return context.database
    .selectFrom('apiKeys')
    .select(API_KEY_COLUMNS)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export async function createApiKey(context: AgencyContext, name: string): Promise<CreatedApiKey> {
  await acquireAgencyLock(context, 'api_keys');
  if ((await listApiKeys(context)).length >= MAX_KEY_COUNT) {
    throw new ConflictError(
      'too_many_api_keys',
      `An agency can have ${MAX_KEY_COUNT} API keys. Revoke one first.`,
    );
  }

  const key = API_KEY_PREFIX + generateToken();
  const apiKey = await context.database
    .insertInto('apiKeys')
    .values({
      name,
      keyHash: hashToken(key),
      keySuffix: key.slice(-KEY_SUFFIX_LENGTH),
      createdAt: context.now,
    })
    .returning(API_KEY_COLUMNS)
    .executeTakeFirstOrThrow();
  recordAuditEvent(context, { action: 'create', entity: 'api_key', entityId: apiKey.id });
  publishChange(context, 'apiKeys');
  return { ...apiKey, key };
}

export async function revokeApiKey(context: AgencyContext, apiKeyId: string): Promise<void> {
  const { numUpdatedRows } = await context.database
    .updateTable('apiKeys')
    .set({ revokedAt: context.now })
    .where('id', '=', apiKeyId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new NotFoundError('API key');

  recordAuditEvent(context, { action: 'revoke', entity: 'api_key', entityId: apiKeyId });
  publishChange(context, 'apiKeys');
}

/** Looks across all agencies, and records the use of a valid key. */
export async function authenticateApiKey(
  { database }: Dependencies,
  key: string,
): Promise<Principal | undefined> {
  const row = await database
    .updateTable('apiKeys')
    .from('agencies')
    .set({ lastUsedAt: new Date() })
    .whereRef('agencies.id', '=', 'apiKeys.agencyId')
    .where('apiKeys.keyHash', '=', hashToken(key))
    .where('apiKeys.revokedAt', 'is', null)
    .where('agencies.suspended', '=', false)
    .returning(['agencies.id', 'agencies.name', 'agencies.state', 'agencies.timezone'])
    .returning('apiKeys.name as keyName')
    .executeTakeFirst();
  if (!row) return undefined;

  const { keyName, ...agency } = row;
  return { agency, actor: { type: 'api_key', name: keyName } };
}
