import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { createDependencies, type Dependencies } from './infrastructure/dependencies';
import { createNoteScorer } from './modules/clinical/scoring/create-note-scorer';
import { createGatewayPushSender } from './modules/notifications/push-gateway';
import { prepareDatabase } from './server';
import { SettingsError, type Settings } from './settings';

async function prepareFileStorage(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch {
    throw new SettingsError(`FILE_STORAGE_DIRECTORY is not a writable directory: ${directory}`);
  }
}

/** Connects to the services that `settings` name, and migrates the database. */
export async function openProductionDependencies(
  settings: Settings,
  logger: Logger,
): Promise<Dependencies> {
  const dependencies = createDependencies({
    logger,
    databaseUrl: settings.DATABASE_URL,
    encryptionKeys: settings.ENCRYPTION_KEYS,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    workerScriptUrl: new URL('./worker.js', import.meta.url),
    maxRequestsPerMinute: settings.MAX_REQUESTS_PER_MINUTE,
    noteScorer: createNoteScorer(settings),
    pushSender: createGatewayPushSender(settings.PUSH_GATEWAY_URL),
    fileStorageDirectory: settings.FILE_STORAGE_DIRECTORY,
  });

  await prepareFileStorage(settings.FILE_STORAGE_DIRECTORY);

  await dependencies.pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
  });
  await prepareDatabase(dependencies);
  return dependencies;
}
