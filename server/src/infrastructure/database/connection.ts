import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type CompiledQuery,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../../settings';
import { isLoopbackHost } from '../network';
import { runPreparedStatement } from './prepared-statements';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const SYSTEM_POOL_SIZE = 4;
const AGENCY_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection has to parse and plan every statement again.
const IDLE_TIMEOUT_MS = 600_000;
// Shorter than the time after which a NAT gateway drops an idle connection.
const KEEP_ALIVE_DELAY_MS = 30_000;

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** Converts `2027-01-08 08:00:00-06` to `2027-01-08T08:00:00-06:00`. */
function toIsoInstant(text: string): string {
  const hasOffsetMinutes = text.at(-3) === ':';
  return text.replace(' ', 'T') + (hasOffsetMinutes ? '' : ':00');
}

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoInstant);
  return parsers;
}

/** Returns the URL with verified TLS required, unless its host is loopback or a Unix socket. */
function requireRemoteTls(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  if (host === '' || host.startsWith('/') || isLoopbackHost(host)) return databaseUrl;

  const sslMode = url.searchParams.get('sslmode') ?? 'verify-full';
  if (!['require', 'verify-ca', 'verify-full'].includes(sslMode)) {
    throw new SettingsError(`DATABASE_URL has sslmode=${sslMode}; a remote host requires TLS`);
  }
  url.searchParams.set('sslmode', sslMode);
  return url.href;
}

function createPool(databaseUrl: string, logger: Logger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: requireRemoteTls(databaseUrl),
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation, or starting parallel workers, takes longer than the application's queries.
    options: '-c jit=off -c max_parallel_workers_per_gather=0 -c datestyle=ISO',
    types: createTypeParsers(),
    ...config,
  });
  // Without these listeners a dropped connection, idle or checked out, would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Its connections bypass row-level security. */
export function createSystemPool(databaseUrl: string, logger: Logger): pg.Pool {
  return createPool(databaseUrl, logger, { max: SYSTEM_POOL_SIZE });
}

/** Its connections send a statement without waiting for the result of the previous one. */
export function createAgencyPool(databaseUrl: string, logger: Logger): pg.Pool {
  return createPool(databaseUrl, logger, {
    max: AGENCY_POOL_SIZE,
    pipeline: true,
    // A statement that is pipelined behind a failed BEGIN then has no agency and sees no rows.
    onConnect: (client): unknown =>
      client.query(`set role hearthline_app; set statement_timeout = '2min'`),
  });
}

export type StatementRunner = (text: string, values: readonly unknown[]) => Promise<pg.QueryResult>;

/** The cast drops the cursor overload of `query`, which only Kysely's `stream()` calls. */
function toKyselyClient(query: StatementRunner, release: () => void): PostgresPoolClient {
  return { query, release } as unknown as PostgresPoolClient;
}

function createKysely(connect: () => Promise<PostgresPoolClient>): Database {
  // The owner of the pool ends it.
  const pool = { connect, end: (): Promise<void> => Promise.resolve() };
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
}

export function createDatabase(pool: pg.Pool): Database {
  return createKysely(async () => {
    const client = await pool.connect();
    return toKyselyClient(
      (text, values) => runPreparedStatement(client, text, values),
      client.release.bind(client),
    );
  });
}

/** Passes every query to `runStatement`, whose owner holds the connection. */
export function createTransactionDatabase(runStatement: StatementRunner): Database {
  const kyselyClient = toKyselyClient(runStatement, () => undefined);
  return createKysely(() => Promise.resolve(kyselyClient));
}

const unconnectedDatabase = createKysely(() =>
  Promise.reject(new Error('unconnectedDatabase only compiles statements')),
);

export function compileStatement<Row>(statement: RawBuilder<Row>): CompiledQuery<Row> {
  return statement.compile(unconnectedDatabase);
}
