import { sql, type RawBuilder } from 'kysely';
import type { DB } from './schema.generated';

/** The number of elements that PostgreSQL's planner assumes for an array that it cannot see. */
const ASSUMED_ARRAY_LENGTH = 10;

/** `column = any(ids)`: one parameter for any number of ids, and valid for none. */
export function matchAnyId(column: string, ids: readonly string[]): RawBuilder<boolean> {
  const reference = sql.ref(column);
  if (ids.length === 1) return sql`${reference} = ${ids[0]}::uuid`;
  if (ids.length > ASSUMED_ARRAY_LENGTH) return sql`${reference} = any(${ids}::uuid[])`;
  // Planning would cost more than running the statement. With the ids in a text parameter, behind a
  // subquery, it is planned once per connection.
  return sql`${reference} = any((select string_to_array(${ids.join()}, ',')::uuid[])::uuid[])`;
}

/** Inserts `values` once for each row of `source`. A value can be an expression on that row. */
export function buildInsertForEach<Table extends keyof DB>(
  table: Table,
  values: Partial<Record<keyof DB[Table], unknown>>,
  source: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const columns = Object.keys(values).map((column) => sql.ref(column));
  return sql`insert into ${sql.table(table)} (${sql.join(columns)})
    select ${sql.join(Object.values(values))} from ${source}`;
}
