import { hash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import {
  closeDependencies,
  createDependencies,
  type Dependencies,
  type DependencyOptions,
} from '@hearthline/server/infrastructure/dependencies';
import { createNoteScorer } from '@hearthline/server/modules/clinical/scoring/create-note-scorer';
import { buildServer, prepareDatabase, startJobs } from '@hearthline/server/server';
import { pino } from 'pino';
import { getDatabaseUrl, getFileStorageDirectory } from './databases';
import { startSmtpInbox, type ReceivedMail, type SmtpInbox } from './inbox/smtp-inbox';
import { createPushRecorder, type PushRecorder } from './push-recorder';

/** Public by design: it encrypts invented data only. */
export const LOCAL_ENCRYPTION_KEY = hash('sha256', 'hearthline local development', 'buffer');

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface LocalServerOptions {
  databaseName: string;
  host?: string;
  port?: number;
  /** Whether queued and scheduled jobs run by themselves. */
  runsJobs: boolean;
  onMail?: (mail: ReceivedMail) => void;
  overrides?: Partial<DependencyOptions>;
}

export interface LocalServer {
  url: string;
  databaseName: string;
  dependencies: Dependencies;
  inbox: SmtpInbox;
  pushRecorder: PushRecorder;
  close(): Promise<void>;
}

/** The real server with local stand-ins handed in. Development, tests and screenshots use it. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { databaseName, host = '127.0.0.1', port = 0 } = options;
  const fileStorageDirectory = getFileStorageDirectory(databaseName);
  await mkdir(fileStorageDirectory, { recursive: true });
  const inbox = await startSmtpInbox({ onMail: options.onMail });
  const pushRecorder = createPushRecorder();
  const dependencies = createDependencies({
    logger: pino({ level: 'error' }),
    databaseUrl: getDatabaseUrl(databaseName),
    encryptionKeys: [LOCAL_ENCRYPTION_KEY],
    smtpUrl: inbox.url,
    mailFrom: 'Hearthline <no-reply@hearthline.example>',
    workerScriptUrl: new URL('./worker.js', import.meta.url),
    noteScorer: createNoteScorer({}),
    pushSender: pushRecorder,
    fileStorageDirectory,
    ...options.overrides,
  });
  await prepareDatabase(dependencies);

  const app = await buildServer(dependencies);
  // Only the browser preview needs CORS; a phone does not.
  await app.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, methods: '*' });
  await app.listen({ host, port });
  const jobRunner = options.runsJobs ? await startJobs(dependencies) : undefined;

  return {
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    databaseName,
    dependencies,
    inbox,
    pushRecorder,
    async close(): Promise<void> {
      await Promise.all([app.close(), jobRunner?.stop()]);
      await Promise.all([closeDependencies(dependencies), inbox.close()]);
    },
  };
}
