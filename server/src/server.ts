import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './infrastructure/database/migrate';
import type { Dependencies } from './infrastructure/dependencies';
import { registerEncryptionKeys } from './infrastructure/encryption/key-registry';
import { createHttpApp, type HttpOptions } from './infrastructure/http/app';
import { registerRoute } from './infrastructure/http/register-route';
import { startJobRunner } from './infrastructure/jobs/runner';
import type { JobRunner } from './infrastructure/jobs/supervised-runner';
import { startSocketServer } from './infrastructure/realtime/socket-server';
import { authenticator } from './modules/auth/authenticator';
import { startPushDispatcher } from './modules/notifications/push-dispatcher';
import { SERVER_MODULES } from './modules/registry';

export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  await migrateDatabase(dependencies.pool, dependencies.logger);
  await registerEncryptionKeys(dependencies);
}

/** The HTTP and Socket.IO server, not yet listening. Closing it leaves `dependencies` open. */
export async function buildServer(
  dependencies: Dependencies,
  options: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = await createHttpApp(dependencies, options);
  for (const handler of SERVER_MODULES.flatMap((module) => module.routeHandlers)) {
    registerRoute(app, dependencies, authenticator, handler);
  }

  const socketServer = await startSocketServer({
    httpServer: app.server,
    dependencies,
    authenticator,
    modules: SERVER_MODULES,
  });
  app.addHook('preClose', () => socketServer.close());
  return app;
}

export async function startJobs(dependencies: Dependencies): Promise<JobRunner> {
  const jobRunner = await startJobRunner(
    dependencies,
    SERVER_MODULES.flatMap((module) => module.jobs ?? []),
    SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? []),
  );
  const pushDispatcher = startPushDispatcher(dependencies);
  return {
    async stop(): Promise<void> {
      await Promise.all([jobRunner.stop(), pushDispatcher.stop()]);
    },
  };
}
