import { readFile } from 'node:fs/promises';
import { closeDependencies } from './infrastructure/dependencies';
import type { HttpOptions } from './infrastructure/http/app';
import { createLogger } from './infrastructure/logger';
import { openProductionDependencies } from './production-dependencies';
import { buildServer, startJobs } from './server';
import { readSettings, SettingsError, type Settings } from './settings';

function readSettingFile(settingName: string, filePath: string): Promise<Buffer> {
  return readFile(filePath).catch(() => {
    throw new SettingsError(`${settingName} names a file that cannot be read: ${filePath}`);
  });
}

async function readTlsOptions(settings: Settings): Promise<HttpOptions['tls']> {
  if (!settings.TLS_CERT_FILE || !settings.TLS_KEY_FILE) return undefined;
  return {
    cert: await readSettingFile('TLS_CERT_FILE', settings.TLS_CERT_FILE),
    key: await readSettingFile('TLS_KEY_FILE', settings.TLS_KEY_FILE),
  };
}

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const tls = await readTlsOptions(settings);
  const dependencies = await openProductionDependencies(settings, createLogger('info'));
  const app = await buildServer(dependencies, { tls, trustedProxy: settings.TRUSTED_PROXY });
  const jobRunner = await startJobs(dependencies);

  let shutdown: Promise<void> | undefined;
  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), jobRunner.stop()]);
    await closeDependencies(dependencies);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stopServer();
    });
  }

  await app.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
