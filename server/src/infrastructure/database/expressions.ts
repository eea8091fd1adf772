import { sql, type RawBuilder } from 'kysely';

/** `column = any(ids)`: one parameter for any number of ids, and valid for none. */
export function matchAnyId(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;
}
