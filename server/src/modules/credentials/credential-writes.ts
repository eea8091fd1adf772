import { randomUUID } from 'node:crypto';
import {
  EXPIRY_BEFORE_ISSUE_MESSAGE,
  type CredentialBody,
  type CredentialDetail,
  type CredentialFields,
} from '@hearthline/contracts/credentials/schemas';
import { getFileId } from '@hearthline/contracts/files/routes';
import { isPermitted, requirePermission, type UserContext } from '../../infrastructure/context';
import { ConflictError, ValidationError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { attachFile, detachFile } from '../files/attachments';
import {
  getCredentialDetail,
  getStoredCredential,
  type StoredCredential,
} from './credential-detail';
import { requireEmployeeAccess } from './credential-queries';
import { resolveType } from './credential-types';
import { lockAgencyCredentials, markCurrentCredentials } from './current-credentials';
import { requestReview } from './review';

type EditableColumns = Pick<
  StoredCredential,
  'type' | 'number' | 'issuedOn' | 'expiresOn' | 'documentId'
>;

/** A credential counts from the moment it is saved, so it must have been issued by then. */
export function findDateError(
  { issuedOn, expiresOn }: Pick<CredentialFields, 'issuedOn' | 'expiresOn'>,
  today: string,
): ValidationError | undefined {
  if (!issuedOn) return undefined;
  if (expiresOn < issuedOn) return new ValidationError(EXPIRY_BEFORE_ISSUE_MESSAGE, 'expiresOn');
  if (issuedOn > today)
    return new ValidationError('The issue date can’t be in the future', 'issuedOn');
  return undefined;
}

function listByType(
  context: UserContext,
  employeeId: string,
  type: string,
): Promise<StoredCredential[]> {
  return context.database
    .selectFrom('credentials')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('type', '=', type)
    .execute();
}

/** Validates `body` as the values of the credential `id`, and attaches its document. */
async function prepareColumns(
  context: UserContext,
  id: string,
  body: CredentialBody,
): Promise<EditableColumns> {
  const dateError = findDateError(body, context.today);
  if (dateError) throw dateError;

  const { type } = body;
  const sameTypeCredentials = await listByType(context, body.employeeId, type);
  if (sameTypeCredentials.some((other) => other.id !== id && other.expiresOn === body.expiresOn)) {
    throw new ConflictError(
      'duplicate_credential',
      `${type} with this expiry date is already on file`,
      'expiresOn',
    );
  }

  const document = body.documentUrl
    ? await attachFile(context, body.documentUrl, { type: 'credential', id })
    : undefined;
  return {
    type,
    number: context.cipher.encryptText(body.number || null),
    issuedOn: body.issuedOn ?? null,
    expiresOn: body.expiresOn,
    documentId: document?.id ?? null,
  };
}

async function deleteRow(
  context: UserContext,
  { id, employeeId, expiresOn, documentId }: StoredCredential,
): Promise<void> {
  await context.database.deleteFrom('credentials').where('id', '=', id).execute();
  if (documentId) await detachFile(context, documentId);
  recordAuditEvent(context, {
    action: 'delete',
    entity: 'credential',
    entityId: id,
    details: { employeeId, expiresOn },
  });
}

/** Also deletes the employee's rejected credentials of the type, which the new one replaces. */
export async function createCredential(
  context: UserContext,
  body: CredentialBody,
): Promise<CredentialDetail> {
  const { employeeId, expiresOn } = body;
  requireEmployeeAccess(context, employeeId);
  await lockAgencyCredentials(context);

  const type = await resolveType(context, body.type);
  const earlierCredentials = await listByType(context, employeeId, type);
  for (const earlier of earlierCredentials) {
    if (earlier.approval === 'rejected') await deleteRow(context, earlier);
  }

  const id = randomUUID();
  const approval = isPermitted(context, 'credentials.manage') ? 'approved' : 'pending';
  const columns = await prepareColumns(context, id, { ...body, type });
  await context.database
    .insertInto('credentials')
    .values({ ...columns, id, employeeId, approval, createdAt: context.now })
    .execute();
  await markCurrentCredentials(context, [employeeId]);
  recordAuditEvent(context, {
    action: earlierCredentials.some((earlier) => earlier.isCurrent && earlier.expiresOn < expiresOn)
      ? 'renew'
      : 'create',
    entity: 'credential',
    entityId: id,
    details: { employeeId, expiresOn, approval },
  });
  publishChange(context, 'credentials');

  const credential = await getCredentialDetail(context, id);
  if (approval === 'pending') await requestReview(context, credential);
  return credential;
}

export async function updateCredential(
  context: UserContext,
  credentialId: string,
  changes: Partial<CredentialFields>,
): Promise<CredentialDetail> {
  await lockAgencyCredentials(context);
  const previous = await getCredentialDetail(context, credentialId);
  const { id, employeeId } = previous;
  const type = await resolveType(context, changes.type ?? previous.type);
  const columns = await prepareColumns(context, id, { ...previous, ...changes, type });

  await context.database.updateTable('credentials').set(columns).where('id', '=', id).execute();
  const previousDocumentId = previous.documentUrl && getFileId(previous.documentUrl);
  if (previousDocumentId && previousDocumentId !== columns.documentId)
    await detachFile(context, previousDocumentId);
  await markCurrentCredentials(context, [employeeId]);
  const expiryChange = { oldExpiresOn: previous.expiresOn, newExpiresOn: columns.expiresOn };
  recordAuditEvent(context, {
    action: 'update',
    entity: 'credential',
    entityId: id,
    details: { employeeId, ...(columns.expiresOn !== previous.expiresOn && expiryChange) },
  });
  publishChange(context, 'credentials');
  return getCredentialDetail(context, id);
}

export async function deleteCredential(context: UserContext, credentialId: string): Promise<void> {
  await lockAgencyCredentials(context);
  const credential = await getStoredCredential(context, credentialId);
  if (credential.approval === 'approved') requirePermission(context, 'credentials.manage');

  await deleteRow(context, credential);
  await markCurrentCredentials(context, [credential.employeeId]);
  publishChange(context, 'credentials');
}
