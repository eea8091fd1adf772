import type { SecureContextOptions } from 'node:tls';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES } from '@hearthline/contracts/fields';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { NotFoundError, RequestError } from '../errors';
import { sendErrorResponse } from './error-responses';
import { registerJsonBodyParser } from './json-body';
import { registerOpenApi } from './openapi';
import { compileSerializer } from './serializer';

const DEFAULT_MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

export interface HttpOptions {
  tls?: SecureContextOptions;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxy?: string;
}

/** A Fastify instance with everything except the modules' routes. */
export async function createHttpApp(
  dependencies: Dependencies,
  options: HttpOptions,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    https: options.tls ?? null,
    trustProxy: options.trustedProxy ?? false,
    loggerInstance,
    // Fastify's request log contains the query string, which can hold a client's name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: sendErrorResponse,
  });

  app.decorateRequest('principal', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request, reply) =>
    sendErrorResponse(new NotFoundError('Route'), request, reply),
  );
  registerJsonBodyParser(app);

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) });
    done();
  });

  await app.register(helmet);
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 } });
  await registerOpenApi(app);

  app.get('/health', { schema: { summary: 'Check the server and its database' } }, async () => {
    await dependencies.pool.query('select 1').catch(() => {
      throw new RequestError(503, 'database_unavailable', 'The database does not answer');
    });
    return { status: 'ok' };
  });
  return app;
}
