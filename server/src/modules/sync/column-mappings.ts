import type { ImportKind } from '@hearthline/contracts/sync/kinds';
import type { ColumnMapping } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../infrastructure/context';

/** By header hash. */
export async function loadColumnMappings(
  { database, cipher }: AgencyContext,
  kind: ImportKind,
): Promise<Record<string, ColumnMapping>> {
  const rows = await database
    .selectFrom('columnMappings')
    .selectAll()
    .where('kind', '=', kind)
    .execute();
  return Object.fromEntries(rows.map((row) => [row.headerHash, cipher.decryptJson(row.mapping)]));
}

/** Adds the user's choices to those saved for files with the same headers. */
export async function saveColumnMapping(
  context: AgencyContext,
  kind: ImportKind,
  headerHash: string,
  choices: ColumnMapping,
): Promise<void> {
  const savedMappings = await loadColumnMappings(context, kind);
  const mapping = context.cipher.encryptJson({ ...savedMappings[headerHash], ...choices });
  await context.database
    .insertInto('columnMappings')
    .values({ kind, headerHash, mapping })
    .onConflict((conflict) =>
      conflict.columns(['agencyId', 'kind', 'headerHash']).doUpdateSet({ mapping }),
    )
    .execute();
}
