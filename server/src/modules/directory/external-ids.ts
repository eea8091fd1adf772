import { MAX_SYNC_RECORD_COUNT } from '@hearthline/contracts/sync/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { iterateBatches } from '../../infrastructure/batches';
import type { AgencyContext } from '../../infrastructure/context';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import type { Cipher } from '../../infrastructure/encryption/cipher';

// A client's external id is encrypted, so a keyed hash of it lets a sync load only the people that
// it names. A person without a hash is always loaded: a missing hash costs time, never a match.

/** A source with more ids names most of the directory, so hashing them would save nothing. */
const MAX_HASHED_ID_COUNT = MAX_SYNC_RECORD_COUNT;

export function normalizeExternalId(externalId: string): string {
  return externalId.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

function getHashInput(agencyId: string, externalId: string): string {
  return `external id ${agencyId} ${normalizeExternalId(externalId)}`;
}

export function hashExternalId(
  cipher: Cipher,
  agencyId: string,
  externalId: string | null,
): Buffer | null {
  return externalId ? cipher.computeKeyedHash(getHashInput(agencyId, externalId)) : null;
}

/** A condition on `employees` or `clients`, true for at least the people that `references` can mean. */
export async function matchReferencedPeople(
  { cipher, agency }: AgencyContext,
  references: readonly { externalId?: string | null }[],
): Promise<Expression<SqlBool>> {
  const externalIds = new Set(references.map(({ externalId }) => externalId ?? ''));
  if (externalIds.has('') || externalIds.size > MAX_HASHED_ID_COUNT) return sql`true`;

  const hashes: Buffer[] = [];
  for await (const batch of iterateBatches([...externalIds])) {
    hashes.push(...batch.flatMap((id) => cipher.listKeyedHashes(getHashInput(agency.id, id))));
  }
  return sql`(external_id_hash is null or external_id_hash = any(${hashes}::bytea[]))`;
}

/** For a key rotation. Each person's next import stores a hash with the new key. */
export async function clearExternalIdHashes(context: AgencyContext): Promise<void> {
  await acquireAgencyLock(context, 'directory');
  for (const table of ['employees', 'clients'] as const) {
    await context.database.updateTable(table).set({ externalIdHash: null }).execute();
  }
}
