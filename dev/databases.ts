import { randomBytes } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createSystemPool } from '@hearthline/server/infrastructure/database/connection';
import { migrateDatabase } from '@hearthline/server/infrastructure/database/migrate';
import { createLogger } from '@hearthline/server/infrastructure/logger';
import { SettingsError } from '@hearthline/server/settings';
import pg from 'pg';

/** The PostgreSQL server on which development, tests and benchmarks create their databases. */
function getServerUrl(): URL {
  const username = encodeURIComponent(userInfo().username);
  return new URL(process.env.DATABASE_URL || `postgres://${username}@localhost:5432/postgres`);
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** The uploads that belong to a database. */
export function getFileStorageDirectory(databaseName: string): string {
  return fileURLToPath(new URL(`../.cache/files/${databaseName}`, import.meta.url));
}

/** Runs a statement that cannot run in the database that it names. */
export async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const url = getServerUrl();
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}); start it or set DATABASE_URL`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await queryServer('select from pg_database where datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createNamedDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await queryServer(
    `create database ${pg.escapeIdentifier(databaseName)}
     template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

/** Returns the new database's name. The caller drops it. */
export async function createTemporaryDatabase(templateName?: string): Promise<string> {
  const databaseName = `hearthline_temp_${randomBytes(6).toString('hex')}`;
  await createNamedDatabase(databaseName, templateName);
  return databaseName;
}

/** Returns the name of a new, migrated database. The caller drops it. */
export async function createTemplateDatabase(): Promise<string> {
  const databaseName = await createTemporaryDatabase();
  const logger = createLogger('error');
  const pool = createSystemPool(getDatabaseUrl(databaseName), logger);
  await migrateDatabase(pool, logger).finally(() => pool.end());
  return databaseName;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  await rm(getFileStorageDirectory(databaseName), { recursive: true, force: true });
}

export async function renameDatabase(oldName: string, newName: string): Promise<void> {
  await dropDatabase(newName);
  await rename(getFileStorageDirectory(oldName), getFileStorageDirectory(newName));
  await queryServer(
    `alter database ${pg.escapeIdentifier(oldName)} rename to ${pg.escapeIdentifier(newName)}`,
  );
}
