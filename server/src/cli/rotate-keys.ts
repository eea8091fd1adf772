import { formatCount } from '@hearthline/contracts/format';
import { Command } from 'commander';
import { z } from 'zod';
import type { Dependencies } from '../infrastructure/dependencies';
import { reencryptColumns } from '../infrastructure/encryption/column-rotation';
import {
  requireServersOnCurrentKey,
  unregisterOldKeys,
} from '../infrastructure/encryption/key-registry';
import { createCommandAction } from './command-action';

async function rotateKeys(dependencies: Dependencies): Promise<string> {
  await requireServersOnCurrentKey(dependencies);
  const valueCount = await reencryptColumns(dependencies);
  // A server may have started with outdated settings in the meantime.
  await requireServersOnCurrentKey(dependencies);
  await unregisterOldKeys(dependencies);
  return (
    `Re-encrypted ${formatCount(valueCount, 'value')}. ` +
    'Only the first key of ENCRYPTION_KEYS is in use now.'
  );
}

export const rotateKeysCommand = new Command('rotate-keys')
  .description('Re-encrypt all data with the first key of ENCRYPTION_KEYS; run it again to resume')
  .action(createCommandAction(z.object({}), rotateKeys));
