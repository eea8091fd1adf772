import type { CredentialDetail } from '@hearthline/contracts/credentials/schemas';
import { sql, type Selectable } from 'kysely';
import type { UserContext } from '../../infrastructure/context';
import type { Credentials } from '../../infrastructure/database/schema.generated';
import { NotFoundError } from '../../infrastructure/errors';
import { loadStoredFiles } from '../files/attachments';
import {
  buildAffectedShiftCondition,
  buildEntriesRelation,
  queryCredentials,
  requireEmployeeAccess,
} from './credential-queries';

const MAX_AFFECTED_SHIFT_COUNT = 5;
const MAX_HISTORY_COUNT = 20;

export type StoredCredential = Selectable<Credentials>;

/** Rejects a caller who is neither a manager nor the credential's holder. */
export async function getStoredCredential(
  context: UserContext,
  credentialId: string,
): Promise<StoredCredential> {
  const credential = await context.database
    .selectFrom('credentials')
    .selectAll()
    .where('id', '=', credentialId)
    .executeTakeFirst();
  if (!credential) throw new NotFoundError('Credential');
  requireEmployeeAccess(context, credential.employeeId);
  return credential;
}

async function listAffectedShifts(
  context: UserContext,
  { id, employeeId }: StoredCredential,
): Promise<CredentialDetail['affectedShifts']> {
  const { rows } = await sql<{ id: string; clientName: Buffer; start: string; end: string }>`
    select shifts.id, clients.name as client_name, shifts.start_at as start, shifts.end_at as end
    from ${buildEntriesRelation(context)}
    join shifts on ${buildAffectedShiftCondition(context)}
    join clients on clients.id = shifts.client_id
    where entries.id = ${id} and entries.employee_id = ${employeeId}
    order by shifts.start_at limit ${MAX_AFFECTED_SHIFT_COUNT}
  `.execute(context.database);
  return rows.map((row) => ({ ...row, clientName: context.cipher.decryptText(row.clientName) }));
}

export async function getCredentialDetail(
  context: UserContext,
  credentialId: string,
): Promise<CredentialDetail> {
  const stored = await getStoredCredential(context, credentialId);
  const isSameType = sql`employee_id = ${stored.employeeId} and type = ${stored.type}`;
  const latestFirst = sql`expires_on desc`;
  const [credential] = await queryCredentials(
    context,
    [isSameType, sql`id = ${stored.id}`],
    latestFirst,
    1,
  );
  if (!credential) throw new NotFoundError('Credential');

  const isOtherRecord = sql`id <> ${stored.id} and expires_on is not null`;
  const documents = await loadStoredFiles(context, [stored.documentId]);
  return {
    ...credential,
    expiresOn: stored.expiresOn,
    document: documents.get(stored.documentId) ?? null,
    rejectionReason: context.cipher.decryptText(stored.rejectionReason),
    affectedShifts: credential.affectedShiftCount ? await listAffectedShifts(context, stored) : [],
    history: await queryCredentials(
      context,
      [isSameType, isOtherRecord],
      latestFirst,
      MAX_HISTORY_COUNT,
    ),
  };
}
