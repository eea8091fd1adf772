import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Each prepared statement stays in the memory of every connection that has run it.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 20;

const statementNames = new Map<string, string>();

function getStatementName(text: string, values: unknown[]): string | undefined {
  // The best plan for an array parameter depends on its length, so such a statement is planned anew.
  const isReusable =
    values.length > 0 && values.length <= MAX_PARAMETER_COUNT && !values.some(Array.isArray);
  if (isReusable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `hearthline_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names Kysely's statements, so that PostgreSQL parses and plans each once per connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: getStatementName(text, values), text, values });
      // The cast drops the cursor overload of `query`, which only Kysely's `stream()` calls.
      return { query, release: client.release.bind(client) } as unknown as PostgresPoolClient;
    },
  };
}
