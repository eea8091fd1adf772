import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY_URL } from '../../paths';
import { createQueueLogger } from '../jobs/queue-logger';
import { createDatabase } from './connection';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY_URL)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY_URL), 'utf8');
    migrations[fileName] = {
      async up(database): Promise<void> {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  // Processes that start together migrate one after the other.
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });

    const provider = { getMigrations: readMigrations };
    const { error } = await new Migrator({ db: createDatabase(pool), provider }).migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
