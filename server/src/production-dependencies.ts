import type { Logger } from 'pino';
import { createDependencies, type Dependencies } from './infrastructure/dependencies';
import { prepareDatabase } from './server';
import { SettingsError, type Settings } from './settings';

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
  });

  await dependencies.pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
  });
  await prepareDatabase(dependencies);
  return dependencies;
}
