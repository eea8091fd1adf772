import { sql, type RawBuilder } from 'kysely';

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
