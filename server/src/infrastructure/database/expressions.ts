import { sql, type RawBuilder } from 'kysely';

/** `column = any(ids)`: one parameter for any number of ids, and valid for none. */
export function matchAnyId(column: string, ids: readonly string[]): RawBuilder<boolean> {
  // A statement without an array parameter is planned once per connection.
  if (ids.length === 1) return sql<boolean>`${sql.ref(column)} = ${ids[0]}::uuid`;
  return sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;
}
