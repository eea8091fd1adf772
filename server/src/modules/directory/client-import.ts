import type { Expression, SqlBool } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import type { ImportPlan, PlanOptions } from '../../infrastructure/imports/plans';
import type { SourceRow } from '../../infrastructure/imports/rows';
import { hashExternalId } from './external-ids';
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

async function loadClients(
  { database, cipher }: AgencyContext,
  condition: Expression<SqlBool>,
): Promise<StoredClient[]> {
  const rows = await database.selectFrom('clients').selectAll().where(condition).execute();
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
    externalIdHash: hashExternalId(context.cipher, context.agency.id, client.externalId),
    name: context.cipher.encryptText(client.name),
    status: client.active ? ('active' as const) : ('discharged' as const),
    location: client.location && context.cipher.encryptJson(client.location),
    syncedAt: client.isSynced ? context.now : null,
    lastImported: context.cipher.encryptJson(client.lastImported),
  }));
}

export function planClientImport(
  context: AgencyContext,
  rows: SourceRow<IncomingClient>[],
  options: PlanOptions,
): Promise<ImportPlan> {
  return planPersonImport<ClientFields>(
    context,
    {
      personType: 'client',
      loadPeople: (condition) => loadClients(context, condition),
      defaultFields: { name: '', active: true, location: null },
      savePeople: (clients) => saveClients(context, clients),
    },
    rows,
    options,
  );
}
