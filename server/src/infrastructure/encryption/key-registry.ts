import { sql } from 'kysely';
import { SettingsError } from '../../settings';
import { runSystemTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import type { Cipher } from './cipher';

const APPLICATION_NAME_PREFIX = 'hearthline server, key ';

/** Refuses keys that cannot read this database, then records that the current key is in use. */
export async function registerEncryptionKeys(dependencies: Dependencies): Promise<void> {
  const { cipher } = dependencies;
  await runSystemTransaction(dependencies, async (database) => {
    const missingKey = await database
      .selectFrom('encryptionKeys')
      .select('keyId')
      .where('keyId', 'not in', cipher.keyIds)
      .executeTakeFirst();
    if (missingKey) {
      throw new SettingsError(
        `ENCRYPTION_KEYS lacks the key with id ${missingKey.keyId}, which encrypts data in this database`,
      );
    }

    await database
      .insertInto('encryptionKeys')
      .values({ keyId: cipher.currentKeyId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** The `application_name` of a server's permanent connection. It shows which key that server writes with. */
export function getServerApplicationName(cipher: Cipher): string {
  return APPLICATION_NAME_PREFIX + cipher.currentKeyId;
}

/** A server that encrypts with another key would keep writing values that need that key. */
export async function requireServersOnCurrentKey({
  database,
  cipher,
}: Dependencies): Promise<void> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database()
      and starts_with(application_name, ${APPLICATION_NAME_PREFIX})
      and application_name <> ${getServerApplicationName(cipher)}
  `.execute(database);
  if (rows.length > 0) {
    throw new SettingsError(
      'A running server has a different first key in ENCRYPTION_KEYS. ' +
        'Restart every server with the new key first, then run rotate-keys again.',
    );
  }
}

/** Allows a process to start without the old keys. Call it only when no stored data uses them. */
export async function unregisterOldKeys({ database, cipher }: Dependencies): Promise<void> {
  await database.deleteFrom('encryptionKeys').where('keyId', '<>', cipher.currentKeyId).execute();
}
