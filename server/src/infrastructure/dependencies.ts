import type pg from 'pg';
import type { Logger } from 'pino';
import { ConcurrencyLimiter } from './concurrency-limiter';
import {
  createAgencyPool,
  createDatabase,
  createSystemPool,
  type Database,
} from './database/connection';
import { Cipher } from './encryption/cipher';
import { createMailer, type Mailer } from './mail';
import type { NoteScorer } from './note-scorer';
import type { PushSender } from './push-sender';
import { createRequestLimiter, type RequestLimiter } from './request-limiter';
import { createWorkerPool, type WorkerPool } from './worker-pool';

// Fewer than the pool's connections, so that one agency's lock waits leave some for the others.
const TRANSACTION_LIMIT = {
  maxRunningCount: 6,
  waitTimeoutMs: 10_000,
  busyMessage: 'Hearthline is busy with your agency’s other requests. Try again in a moment.',
};

const BULK_ROUTE_LIMIT = {
  maxRunningCount: 1,
  waitTimeoutMs: 60_000,
  busyMessage: 'Another import or survey binder is still running. Try again when it has finished.',
};

/** Everything outside the process's own logic. Each entry point builds these and passes them in. */
export interface Dependencies {
  logger: Logger;
  /** `pool` and `database` bypass row-level security. */
  pool: pg.Pool;
  database: Database;
  /** For `runAgencyTransaction` only. */
  agencyPool: pg.Pool;
  cipher: Cipher;
  mailer: Mailer;
  workerPool: WorkerPool;
  requestLimiter: RequestLimiter;
  transactionLimiter: ConcurrencyLimiter;
  bulkRouteLimiter: ConcurrencyLimiter;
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
  maxRequestsPerMinute?: number;
  noteScorer: NoteScorer;
  pushSender: PushSender;
  fileStorageDirectory: string;
}

export function createDependencies(options: DependencyOptions): Dependencies {
  const pool = createSystemPool(options.databaseUrl, options.logger);
  return {
    logger: options.logger,
    pool,
    database: createDatabase(pool),
    agencyPool: createAgencyPool(options.databaseUrl, options.logger),
    cipher: new Cipher(options.encryptionKeys),
    mailer: createMailer(options.smtpUrl, options.mailFrom, options.logger),
    workerPool: createWorkerPool(options.workerScriptUrl),
    requestLimiter: createRequestLimiter(options.maxRequestsPerMinute),
    transactionLimiter: new ConcurrencyLimiter(TRANSACTION_LIMIT),
    bulkRouteLimiter: new ConcurrencyLimiter(BULK_ROUTE_LIMIT),
    noteScorer: options.noteScorer,
    pushSender: options.pushSender,
    fileStorageDirectory: options.fileStorageDirectory,
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.workerPool.close();
  await Promise.all([dependencies.pool.end(), dependencies.agencyPool.end()]);
}
