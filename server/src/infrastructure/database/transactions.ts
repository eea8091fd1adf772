import { CompiledQuery } from 'kysely';
import pg from 'pg';
import type { AgencyScope, TransactionContext } from '../context';
import type { Dependencies } from '../dependencies';
import { getZonedDate } from '../time-zones';
import { createTransactionDatabase, type Database } from './connection';
import { runPreparedStatement } from './prepared-statements';

type TransactionCallback<Scope extends AgencyScope, Result> = (
  context: TransactionContext<Scope>,
) => Result | Promise<Result>;

/** A multi-statement query takes no parameters, hence the escaped literals. */
function buildBeginStatement({ agency }: AgencyScope): CompiledQuery {
  return CompiledQuery.raw(
    `begin; set local role hearthline_app;
     set local hearthline.agency_id = ${pg.escapeLiteral(agency.id)};
     set local time zone ${pg.escapeLiteral(agency.timezone)}`,
  );
}

async function runTransaction<Scope extends AgencyScope, Result>(
  client: pg.PoolClient,
  scope: Scope,
  callback: TransactionCallback<Scope, Result>,
): Promise<Result> {
  let isOpen = true;
  let queuedStatementError: unknown;
  function runStatement(text: string, values: readonly unknown[]): Promise<pg.QueryResult> {
    // After this transaction, the connection serves other agencies.
    if (!isOpen) throw new Error('The statement was sent after its transaction had ended');
    return runPreparedStatement(client, text, values);
  }
  function queueStatement({ sql, parameters }: CompiledQuery): void {
    runStatement(sql, parameters).catch((error: unknown) => {
      queuedStatementError ??= error;
    });
  }
  function endTransaction(command: 'commit' | 'rollback'): Promise<pg.QueryResult> {
    isOpen = false;
    return client.query(command);
  }

  const { dependencies, ...principal } = scope;
  try {
    queueStatement(buildBeginStatement(scope));
    const now = new Date();
    const result = await callback({
      ...principal,
      database: createTransactionDatabase(runStatement),
      queueStatement,
      cipher: dependencies.cipher,
      now,
      today: getZonedDate(now, scope.agency.timezone),
    });
    // PostgreSQL answers COMMIT with ROLLBACK when a statement of the transaction has failed.
    const { command } = await endTransaction('commit');
    if (command === 'ROLLBACK' || queuedStatementError)
      throw new Error('A statement of the transaction failed');
    return result;
  } catch (error) {
    // Each statement after a failed one fails too, so the earliest error is the cause.
    const cause = queuedStatementError ?? error;
    // ROLLBACK fails only on a lost connection, which is then the error to report.
    await endTransaction('rollback');
    throw cause;
  }
}

/**
 * Runs `callback` under row-level security, in the agency's time zone. The context has no
 * `dependencies`: a transaction must not take another connection or call another host.
 */
export function runAgencyTransaction<Scope extends AgencyScope, Result>(
  scope: Scope,
  callback: TransactionCallback<Scope, Result>,
): Promise<Result> {
  const { agencyPool, transactionLimiter } = scope.dependencies;
  return transactionLimiter.runCallback(scope.agency.id, async () => {
    const client = await agencyPool.connect();
    try {
      return await runTransaction(client, scope, callback);
    } finally {
      client.release();
    }
  });
}

/** Bypasses row-level security. Only for authentication, operator commands and the job runner. */
export function runSystemTransaction<Result>(
  dependencies: Dependencies,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction().execute(callback);
}
