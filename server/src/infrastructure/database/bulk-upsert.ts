import { sql, type Insertable } from 'kysely';
import { iterateBatches } from '../batches';
import type { AgencyContext } from '../context';
import type { DB } from './schema.generated';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function serializeRows(rows: Record<string, unknown>[], columns: string[]): string {
  const names = columns.map((column) => [column, toSnakeCase(column)] as const);
  const serializeValue = (value: unknown): unknown =>
    Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
  return JSON.stringify(
    rows.map((row) =>
      Object.fromEntries(names.map(([column, name]) => [name, serializeValue(row[column])])),
    ),
  );
}

/**
 * Inserts rows, or updates those whose `id` exists. `toRow` must return the same columns for every
 * item. Each batch is one statement with one JSON parameter.
 */
export async function upsertRows<Table extends keyof DB, Item>(
  context: AgencyContext,
  table: Table,
  items: readonly Item[],
  toRow: (item: Item) => Insertable<DB[Table]> & { id: string },
): Promise<void> {
  for await (const batch of iterateBatches(items)) {
    const rows = batch.map(toRow);
    const columns = Object.keys(rows[0] ?? {});
    const columnList = sql.join(columns.map((column) => sql.id(column)));
    const assignments = columns.map(
      (column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`,
    );
    await sql`
      insert into ${sql.table(table)} (${columnList})
      select ${columnList}
      from json_populate_recordset(null::${sql.table(table)}, ${serializeRows(rows, columns)})
      on conflict (agency_id, id) do update set ${sql.join(assignments)}
    `.execute(context.database);
  }
}
