import type { ImportOptions } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import { acquireAgencyLock } from '../../infrastructure/database/locks';
import type { ImportPlan } from '../../infrastructure/imports/plans';
import type { SourceRow } from '../../infrastructure/imports/rows';
import { planPersonImport, type IncomingPerson, type StoredPerson } from './person-import';
import type { Coordinates } from './person-index';

interface ClientFields {
  name: string;
  /** False for a discharged client. */
  active: boolean;
  location: Coordinates | null;
}

export type IncomingClient = IncomingPerson<ClientFields>;
type StoredClient = StoredPerson<ClientFields>;

async function loadClients({ database, cipher }: AgencyContext): Promise<StoredClient[]> {
  const rows = await database.selectFrom('clients').selectAll().execute();
  return rows.map((row) => ({
    id: row.id,
    externalId: cipher.decryptText(row.externalId),
    name: cipher.decryptText(row.name),
    active: row.status === 'active',
    location: row.location && cipher.decryptJson<Coordinates>(row.location),
    isSynced: row.syncedAt !== null,
    lastImported: row.lastImported ? cipher.decryptJson(row.lastImported) : {},
  }));
}

function saveClients(context: AgencyContext, clients: StoredClient[]): Promise<void> {
  return upsertRows(context, 'clients', clients, (client) => ({
    id: client.id,
    externalId: context.cipher.encryptText(client.externalId),
    name: context.cipher.encryptText(client.name),
    status: client.active ? ('active' as const) : ('discharged' as const),
    location: client.location && context.cipher.encryptJson(client.location),
    syncedAt: client.isSynced ? context.now : null,
    lastImported: context.cipher.encryptJson(client.lastImported),
  }));
}

export async function planClientImport(
  context: AgencyContext,
  rows: SourceRow<IncomingClient>[],
  options: ImportOptions,
): Promise<ImportPlan> {
  await acquireAgencyLock(context, 'directory');
  return planPersonImport<ClientFields>(
    {
      personType: 'client',
      people: await loadClients(context),
      defaultFields: { name: '', active: true, location: null },
      savePeople: (clients) => saveClients(context, clients),
    },
    rows,
    options,
  );
}
