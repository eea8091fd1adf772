import { Readable } from 'node:stream';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { isPermitted, type UserContext, type UserScope } from '../../infrastructure/context';
import type { FileRecordType } from '../../infrastructure/database/schema.generated';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { NotFoundError, NotPermittedError } from '../../infrastructure/errors';
import { getStoragePath, readDecryptedChunks } from '../../infrastructure/storage/encrypted-files';
import { recordAuditEvent } from '../audit/service';
import { toStoredFile } from './attachments';

type AccessRule = (context: UserContext, recordId: string) => boolean | Promise<boolean>;

/** Whether the user may see a record, and so the files that are attached to it. */
const ACCESS_RULES: Record<FileRecordType, AccessRule> = {
  async conversation({ database, user }, conversationId) {
    const { rows } = await sql`
      select user_id from conversation_members
      where conversation_id = ${conversationId} and user_id = ${user.id}
    `.execute(database);
    return rows.length > 0;
  },
  async credential(context, credentialId) {
    if (isPermitted(context, 'credentials.manage')) return true;
    const credential = await context.database
      .selectFrom('credentials')
      .select('employeeId')
      .where('id', '=', credentialId)
      .executeTakeFirst();
    return credential?.employeeId === context.user.employeeId;
  },
  obligation: (context) => isPermitted(context, 'compliance.manage'),
};

async function authorizeDownload(context: UserContext, fileId: string): Promise<StoredFile> {
  const file = await context.database
    .selectFrom('files')
    .selectAll()
    .where('id', '=', fileId)
    .executeTakeFirst();
  if (!file) throw new NotFoundError('File');

  const canRead =
    file.recordType && file.recordId
      ? await ACCESS_RULES[file.recordType](context, file.recordId)
      : file.uploadedBy === context.user.id;
  if (!canRead) throw new NotPermittedError();

  recordAuditEvent(context, {
    action: 'view',
    entity: 'file',
    entityId: fileId,
    details: { recordType: file.recordType, recordId: file.recordId },
  });
  return toStoredFile(context, file);
}

export async function openDownload(
  scope: UserScope,
  fileId: string,
  reply: FastifyReply,
): Promise<Readable> {
  const file = await runAgencyTransaction(scope, (context) => authorizeDownload(context, fileId));
  // The file name can name a client, so it stays out of the headers, which proxies log.
  reply.headers({
    'content-type': file.mimeType,
    'content-length': file.size,
    'content-disposition': 'attachment',
  });
  const chunks = readDecryptedChunks(scope.dependencies.cipher, getStoragePath(scope, fileId));
  return Readable.from(chunks, { objectMode: false });
}
