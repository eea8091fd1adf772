import { errorResponseSchema } from '@hearthline/contracts/fields';
import type { RouteDefinition } from '@hearthline/contracts/routes';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { requirePermission, type Principal } from '../context';
import type { Dependencies } from '../dependencies';
import { NotPermittedError, UnauthenticatedError } from '../errors';
import type { Authenticator } from '../server-module';
import type { RouteHandler } from './route-handlers';

declare module 'fastify' {
  interface FastifyRequest {
    principal: Principal | null;
  }
  interface FastifyContextConfig {
    definition?: RouteDefinition;
  }
}

function buildSchema(route: RouteDefinition): FastifySchema {
  return {
    summary: route.summary,
    description: `Permission: ${route.permission}${route.acceptsApiKey ? ', or an API key' : ''}`,
    security: route.permission === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response, default: errorResponseSchema },
  };
}

export function registerRoute(
  app: FastifyInstance,
  dependencies: Dependencies,
  authenticator: Authenticator,
  handler: RouteHandler,
): void {
  const { route } = handler;

  /** Runs before the body is read, so a refused caller cannot make the server parse one. */
  async function authorizeRequest(request: FastifyRequest): Promise<void> {
    const { requestLimiter } = dependencies;
    if (route.permission === 'public') return requestLimiter.countRequest(request.ip);
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const principal =
      token && (await authenticator.authenticateRequest(dependencies, token, route));
    await requestLimiter.countRequest(principal || request.ip);
    if (!principal) throw new UnauthenticatedError();
    request.principal = principal;
    requirePermission(principal, route.permission);
  }

  app.route({
    method: route.method,
    url: route.path,
    schema: buildSchema(route),
    config: { definition: route },
    bodyLimit: route.maxBodyBytes,
    onRequest: authorizeRequest,
    preValidation(request, _reply, done) {
      // A body whose fields are all optional may be left out.
      request.body ??= {};
      done();
    },
    handler: (request, reply) =>
      handler.handle(dependencies, request.principal, { request, reply }),
    async onError({ principal }, _reply, error) {
      if (principal && error instanceof NotPermittedError) {
        await authenticator.recordAccessDenied(
          { dependencies, ...principal },
          `${route.method} ${route.path}`,
        );
      }
    },
  });
}
