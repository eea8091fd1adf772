import { SettingsError } from '../../settings';
import { runSystemTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';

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
