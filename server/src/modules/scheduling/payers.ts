import { randomUUID } from 'node:crypto';
import { normalizeText } from '@hearthline/contracts/search';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';

export interface PayerRegistry {
  /** Names match in any case and spacing. An unknown name gets an id that `saveNewPayers` stores. */
  getPayerId(name: string): string;
  saveNewPayers(): Promise<void>;
}

/** The caller holds `lockAgencyShifts`. */
export async function loadPayerRegistry(context: AgencyContext): Promise<PayerRegistry> {
  const { database, cipher } = context;
  const payers = await database.selectFrom('payers').select(['id', 'name']).execute();
  const idByName = new Map(
    payers.map(({ id, name }) => [normalizeText(cipher.decryptText(name)), id]),
  );
  const newPayers: { id: string; name: string }[] = [];

  return {
    getPayerId(name): string {
      const knownId = idByName.get(normalizeText(name));
      if (knownId) return knownId;
      const id = randomUUID();
      idByName.set(normalizeText(name), id);
      newPayers.push({ id, name });
      return id;
    },
    saveNewPayers: () =>
      upsertRows(context, 'payers', newPayers, ({ id, name }) => ({
        id,
        name: cipher.encryptText(name),
      })),
  };
}
