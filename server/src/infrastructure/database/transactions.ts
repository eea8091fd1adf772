import { CompiledQuery } from 'kysely';
import pg from 'pg';
import type { AgencyScope, TransactionContext } from '../context';
import type { Dependencies } from '../dependencies';
import { getZonedDate } from '../time-zones';
import type { Database } from './connection';

async function commitTransaction(database: Database): Promise<void> {
  const { rows } = await database.executeQuery<{ command: string }>(CompiledQuery.raw('commit'));
  // PostgreSQL answers COMMIT with ROLLBACK when a statement failed and its error was caught.
  if (rows[0]?.command === 'ROLLBACK') throw new Error('COMMIT rolled back an aborted transaction');
}

/**
 * Runs `callback` under row-level security, in the agency's time zone. The context has no
 * `dependencies`: a transaction must not take another connection or call another host.
 */
export function runAgencyTransaction<Scope extends AgencyScope, Result>(
  scope: Scope,
  callback: (context: TransactionContext<Scope>) => Promise<Result>,
): Promise<Result> {
  const { dependencies, ...principal } = scope;
  const { id, timezone } = scope.agency;
  // One round trip. A multi-statement query takes no parameters, hence the escaped literals.
  const beginQuery = CompiledQuery.raw(
    `begin; set local role hearthline_app; set local statement_timeout = '2min';
     set local hearthline.agency_id = ${pg.escapeLiteral(id)};
     set local time zone ${pg.escapeLiteral(timezone)}`,
  );

  async function runTransaction(database: Database): Promise<Result> {
    try {
      await database.executeQuery(beginQuery);
      const now = new Date();
      const today = getZonedDate(now, timezone);
      const { cipher } = dependencies;
      const result = await callback({ ...principal, database, cipher, now, today });
      await commitTransaction(database);
      return result;
    } catch (error) {
      await database.executeQuery(CompiledQuery.raw('rollback'));
      throw error;
    }
  }

  return dependencies.transactionLimiter.runCallback(id, () =>
    dependencies.database.connection().execute(runTransaction),
  );
}

/** Bypasses row-level security. Only for authentication, operator commands and the job runner. */
export function runSystemTransaction<Result>(
  dependencies: Dependencies,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction().execute(callback);
}
