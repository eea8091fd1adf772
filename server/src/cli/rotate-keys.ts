import { existsSync } from 'node:fs';
import { formatCount } from '@hearthline/contracts/format';
import { Command } from 'commander';
import { z } from 'zod';
import { runAgencyTransaction } from '../infrastructure/database/transactions';
import type { Dependencies } from '../infrastructure/dependencies';
import { reencryptColumns } from '../infrastructure/encryption/column-rotation';
import {
  requireServersOnCurrentKey,
  unregisterOldKeys,
} from '../infrastructure/encryption/key-registry';
import { getStoragePath } from '../infrastructure/storage/encrypted-files';
import { reencryptStoredFiles } from '../infrastructure/storage/reencrypt-files';
import { clearExternalIdHashes } from '../modules/directory/external-ids';
import { SettingsError } from '../settings';
import { createCommandAction } from './command-action';
import { getOperatorScope } from './operator-scope';

/** Without the servers' volume, the rotation would find no files and leave them on the old key. */
async function requireFileVolume(dependencies: Dependencies): Promise<void> {
  const file = await dependencies.database
    .selectFrom('files')
    .select(['agencyId', 'id'])
    .where('sizeBytes', '>', 0)
    .orderBy('uploadedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!file) return;

  const path = getStoragePath(await getOperatorScope(dependencies, file.agencyId), file.id);
  if (!existsSync(path)) {
    throw new SettingsError(
      `FILE_STORAGE_DIRECTORY must be the servers' volume, but ${path} is missing`,
    );
  }
}

async function clearKeyedHashes(dependencies: Dependencies): Promise<void> {
  for (const { id } of await dependencies.database.selectFrom('agencies').select('id').execute()) {
    await runAgencyTransaction(await getOperatorScope(dependencies, id), clearExternalIdHashes);
  }
}

async function rotateKeys(dependencies: Dependencies): Promise<string> {
  await requireServersOnCurrentKey(dependencies);
  await requireFileVolume(dependencies);
  const valueCount = await reencryptColumns(dependencies);
  const fileCount = await reencryptStoredFiles(dependencies);
  await clearKeyedHashes(dependencies);
  // A server may have started with outdated settings in the meantime.
  await requireServersOnCurrentKey(dependencies);
  await unregisterOldKeys(dependencies);
  return (
    `Re-encrypted ${formatCount(valueCount, 'value')} and ${formatCount(fileCount, 'file')}. ` +
    'Only the first key of ENCRYPTION_KEYS is in use now.'
  );
}

export const rotateKeysCommand = new Command('rotate-keys')
  .description('Re-encrypt all data with the first key of ENCRYPTION_KEYS; run it again to resume')
  .action(createCommandAction(z.object({}), rotateKeys));
