import type { FileMimeType } from '@hearthline/contracts/files/file-types';
import { buildFileUrl, getFileId } from '@hearthline/contracts/files/routes';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import { subHours } from 'date-fns';
import type { Selectable } from 'kysely';
import type { AgencyContext, AgencyScope, UserContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import type { FileRecordType, Files } from '../../infrastructure/database/schema.generated';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { ConflictError } from '../../infrastructure/errors';
import { deleteEncryptedFile, getStoragePath } from '../../infrastructure/storage/encrypted-files';
import { recordAuditEvent } from '../audit/service';

const UNATTACHED_RETENTION_HOURS = 24;

export function toStoredFile({ cipher }: AgencyContext, row: Selectable<Files>): StoredFile {
  return {
    url: buildFileUrl(row.id),
    mimeType: row.mimeType as FileMimeType,
    name: cipher.decryptText(row.name),
    size: row.sizeBytes,
  };
}

/**
 * Lets the readers of `record` read the file. The file must be the user's own unattached upload, or
 * be attached to that record already.
 */
export async function attachFile(
  context: UserContext,
  fileUrl: string,
  record: { type: FileRecordType; id: string },
): Promise<StoredFile & { id: string }> {
  const row = await context.database
    .updateTable('files')
    .set({ recordType: record.type, recordId: record.id })
    .where('id', '=', getFileId(fileUrl))
    .where((file) =>
      file.or([
        file.and({ recordType: record.type, recordId: record.id }),
        file('recordId', 'is', null).and('uploadedBy', '=', context.user.id),
      ]),
    )
    .returningAll()
    .executeTakeFirst();
  if (!row) {
    throw new ConflictError(
      'file_unavailable',
      'This file is no longer available. Attach it again.',
    );
  }
  return { id: row.id, ...toStoredFile(context, row) };
}

/** Leaves the file to `deleteUnattachedFiles`. The caller must clear its references to `fileId`. */
export async function detachFile({ database }: AgencyContext, fileId: string): Promise<void> {
  await database
    .updateTable('files')
    .set({ recordType: null, recordId: null })
    .where('id', '=', fileId)
    .execute();
}

/** The files by id, in at most one query. Null ids are skipped. */
export async function loadStoredFiles(
  context: AgencyContext,
  fileIds: readonly (string | null)[],
): Promise<Map<string | null, StoredFile>> {
  const ids = fileIds.filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const rows = await context.database
    .selectFrom('files')
    .selectAll()
    .where(matchAnyId('id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, toStoredFile(context, row)]));
}

export function deleteUnattachedFiles(scope: AgencyScope): Promise<void> {
  return runAgencyTransaction(scope, async (context) => {
    const files = await context.database
      .deleteFrom('files')
      .where('recordId', 'is', null)
      .where('uploadedAt', '<', subHours(context.now, UNATTACHED_RETENTION_HOURS).toISOString())
      .returning('id')
      .execute();
    // Before the commit, so that a failure keeps the rows for the next run.
    for (const { id } of files) await deleteEncryptedFile(getStoragePath(scope, id));
    if (files.length === 0) return;
    recordAuditEvent(context, {
      action: 'delete',
      entity: 'file',
      details: { fileCount: files.length },
    });
  });
}
