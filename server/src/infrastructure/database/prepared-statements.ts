import type pg from 'pg';

// Each prepared statement stays in the memory of every connection that has run it.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 20;

const statementNames = new Map<string, string>();

/** Makes `runPreparedStatement` prepare the statement, whatever its parameters. */
export function registerPreparedStatement(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `hearthline_${statementNames.size}`);
}

function getStatementName(text: string, values: readonly unknown[]): string | undefined {
  // The best plan for an array parameter depends on its length, so such a statement is planned anew.
  const isReusable =
    values.length > 0 && values.length <= MAX_PARAMETER_COUNT && !values.some(Array.isArray);
  if (isReusable && statementNames.size < MAX_STATEMENT_COUNT) registerPreparedStatement(text);
  return statementNames.get(text);
}

/** Names the statement, so that PostgreSQL parses and plans it once per connection. */
export function runPreparedStatement(
  client: pg.PoolClient,
  text: string,
  values: readonly unknown[],
): Promise<pg.QueryResult> {
  return client.query({ name: getStatementName(text, values), text, values: [...values] });
}
