import type pg from 'pg';
import type { Logger } from 'pino';
import { createDatabase, createPool, type Database } from './database/connection';
import { Cipher } from './encryption/cipher';
import { createMailer, type Mailer } from './mail';
import type { NoteScorer } from './note-scorer';
import type { PushSender } from './push-sender';
import { createWorkerPool, type WorkerPool } from './worker-pool';

/** Everything outside the process's own logic. Each entry point builds these and passes them in. */
export interface Dependencies {
  logger: Logger;
  pool: pg.Pool;
  database: Database;
  cipher: Cipher;
  mailer: Mailer;
  workerPool: WorkerPool;
  noteScorer: NoteScorer;
  pushSender: PushSender;
  fileStorageDirectory: string;
}

export interface DependencyOptions {
  logger: Logger;
  databaseUrl: string;
  encryptionKeys: Buffer[];
  smtpUrl: string;
  mailFrom: string;
  workerScriptUrl: URL;
  noteScorer: NoteScorer;
  pushSender: PushSender;
  fileStorageDirectory: string;
}

export function createDependencies(options: DependencyOptions): Dependencies {
  const pool = createPool(options.databaseUrl, options.logger);
  return {
    logger: options.logger,
    pool,
    database: createDatabase(pool),
    cipher: new Cipher(options.encryptionKeys),
    mailer: createMailer(options.smtpUrl, options.mailFrom, options.logger),
    workerPool: createWorkerPool(options.workerScriptUrl),
    noteScorer: options.noteScorer,
    pushSender: options.pushSender,
    fileStorageDirectory: options.fileStorageDirectory,
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.workerPool.close();
  await dependencies.pool.end();
}
