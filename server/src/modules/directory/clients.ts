import type { Client, ClientBody, ClientListQuery } from '@hearthline/contracts/directory/schemas';
import type { Page } from '@hearthline/contracts/fields';
import type { Selectable } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import type { Clients } from '../../infrastructure/database/schema.generated';
import type { Cipher } from '../../infrastructure/encryption/cipher';
import { NotFoundError } from '../../infrastructure/errors';
import { paginateInMemory } from '../../infrastructure/paginate-in-memory';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { requireUnchangedFields } from './synced-fields';

const CLIENT_COLUMNS = ['id', 'externalId', 'name', 'status', 'syncedAt'] as const;

type ClientRow = Pick<Selectable<Clients>, (typeof CLIENT_COLUMNS)[number]>;

function decryptClient(cipher: Cipher, row: ClientRow): Client {
  return {
    ...row,
    externalId: cipher.decryptText(row.externalId),
    name: cipher.decryptText(row.name),
  };
}

export async function listClients(
  { database, cipher }: AgencyContext,
  query: ClientListQuery,
): Promise<Page<Client>> {
  const rows = await database.selectFrom('clients').select(CLIENT_COLUMNS).execute();
  const clients = rows.map((row) => decryptClient(cipher, row));
  return paginateInMemory(clients, query, {
    getSortText: ({ name }) => name,
    getSearchText: ({ name, externalId }) => [name, externalId].join(' '),
    matchesFilter: ({ id, status }) =>
      (!query.id || id === query.id) && (!query.status || status === query.status),
  });
}

async function getClient({ database, cipher }: AgencyContext, clientId: string): Promise<Client> {
  const row = await database
    .selectFrom('clients')
    .select(CLIENT_COLUMNS)
    .where('id', '=', clientId)
    .executeTakeFirst();
  if (!row) throw new NotFoundError('Client');
  return decryptClient(cipher, row);
}

export async function viewClient(context: AgencyContext, clientId: string): Promise<Client> {
  const client = await getClient(context, clientId);
  recordAuditEvent(context, { action: 'view', entity: 'client', entityId: clientId });
  return client;
}

export async function createClient(context: AgencyContext, body: ClientBody): Promise<Client> {
  const { id } = await context.database
    .insertInto('clients')
    .values({ name: context.cipher.encryptText(body.name), status: body.status })
    .returning('id')
    .executeTakeFirstOrThrow();
  recordAuditEvent(context, { action: 'create', entity: 'client', entityId: id });
  publishChange(context, 'directory');
  return getClient(context, id);
}

export async function updateClient(
  context: AgencyContext,
  clientId: string,
  changes: Partial<ClientBody>,
): Promise<Client> {
  await acquireAgencyLock(context, 'directory');
  const client = await getClient(context, clientId);
  if (client.syncedAt) requireUnchangedFields(['name', 'status'], client, changes);

  const { name, status } = { ...client, ...changes };
  await context.database
    .updateTable('clients')
    .set({ name: context.cipher.encryptText(name), status })
    .where('id', '=', clientId)
    .execute();
  recordAuditEvent(context, {
    action: 'update',
    entity: 'client',
    entityId: clientId,
    details: status === client.status ? undefined : { oldStatus: client.status, newStatus: status },
  });
  publishChange(context, 'directory');
  return getClient(context, clientId);
}
