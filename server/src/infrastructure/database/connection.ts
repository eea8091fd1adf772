import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../../settings';
import { isLoopbackHost } from '../network';
import { withPreparedStatements } from './prepared-statements';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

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

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: requireRemoteTls(databaseUrl),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation, or starting parallel workers, takes longer than the application's queries.
    options: '-c jit=off -c max_parallel_workers_per_gather=0 -c datestyle=ISO',
    types: createTypeParsers(),
  });
  // Without these listeners a dropped connection, idle or checked out, would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
