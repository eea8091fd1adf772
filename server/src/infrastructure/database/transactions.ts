import { CompiledQuery } from 'kysely';
import pg from 'pg';
import type { AgencyScope, TransactionContext } from '../context';
import type { Dependencies } from '../dependencies';
import { getZonedDate } from '../time-zones';
import { createTransactionDatabase, type Database, type StatementRunner } from './connection';
import { runPreparedStatement } from './prepared-statements';

interface Transaction {
  runStatement: StatementRunner;
  /** Does not wait for the result. `onResult` is called before the transaction resolves. */
  queueStatement: (statement: CompiledQuery, onResult?: (result: pg.QueryResult) => void) => void;
}

/** A multi-statement query takes no parameters, hence the escaped literals. */
function buildBeginStatement({ agency }: AgencyScope): CompiledQuery {
  return CompiledQuery.raw(
    `begin; set local role hearthline_app;
     set local hearthline.agency_id = ${pg.escapeLiteral(agency.id)};
     set local time zone ${pg.escapeLiteral(agency.timezone)}`,
  );
}

async function runTransaction<Result>(
  client: pg.PoolClient,
  scope: AgencyScope,
  callback: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  let isOpen = true;
  let queuedStatementError: unknown;
  const transaction: Transaction = {
    runStatement(text, values) {
      // After this transaction, the connection serves other agencies.
      if (!isOpen) throw new Error('The statement was sent after its transaction had ended');
      return runPreparedStatement(client, text, values);
    },
    queueStatement({ sql, parameters }, onResult) {
      transaction.runStatement(sql, parameters).then(onResult, (error: unknown) => {
        queuedStatementError ??= error;
      });
    },
  };
  function endTransaction(command: 'commit' | 'rollback'): Promise<pg.QueryResult> {
    isOpen = false;
    return client.query(command);
  }

  try {
    transaction.queueStatement(buildBeginStatement(scope));
    const result = await callback(transaction);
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

function runPooledTransaction<Result>(
  scope: AgencyScope,
  callback: (transaction: Transaction) => Result | Promise<Result>,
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

/**
 * Runs `callback` under row-level security, in the agency's time zone. The context has no
 * `dependencies`: a transaction must not take another connection or call another host.
 */
export function runAgencyTransaction<Scope extends AgencyScope, Result>(
  scope: Scope,
  callback: (context: TransactionContext<Scope>) => Result | Promise<Result>,
): Promise<Result> {
  const { dependencies, ...principal } = scope;
  return runPooledTransaction(scope, ({ runStatement, queueStatement }) => {
    const now = new Date();
    return callback({
      ...principal,
      database: createTransactionDatabase(runStatement),
      queueStatement,
      cipher: dependencies.cipher,
      now,
      today: getZonedDate(now, scope.agency.timezone),
    });
  });
}

/**
 * An agency transaction of one round trip. Resolves to the rows of the last statement, with the
 * column names that PostgreSQL returns.
 */
export async function runAgencyStatements<Row>(
  scope: AgencyScope,
  listStatements: (now: Date) => [...CompiledQuery[], CompiledQuery<Row>],
): Promise<Row[]> {
  let rows: Row[] = [];
  await runPooledTransaction(scope, ({ queueStatement }) => {
    for (const statement of listStatements(new Date())) {
      queueStatement(statement, (result) => (rows = result.rows as Row[]));
    }
  });
  return rows;
}

/** Bypasses row-level security. Only for authentication, operator commands and the job runner. */
export function runSystemTransaction<Result>(
  dependencies: Dependencies,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction().execute(callback);
}
