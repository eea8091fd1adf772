import type { Permission } from '@hearthline/contracts/permissions';
import type {
  ParsedRouteInput,
  RouteDefinition,
  RouteResponse,
} from '@hearthline/contracts/routes';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AgencyScope, Principal, TransactionContext, UserScope } from '../context';
import { runAgencyTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';

export interface HttpExchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface RouteHandler {
  route: RouteDefinition;
  /** `principal` is null for a public route. */
  handle(
    dependencies: Dependencies,
    principal: Principal | null,
    exchange: HttpExchange,
  ): Promise<unknown>;
}

type PublicRoute = RouteDefinition & { permission: 'public' };
type ProtectedRoute = RouteDefinition & { permission: Permission };
type RouteScope<Route> = Route extends { acceptsApiKey: true } ? AgencyScope : UserScope;

type Callback<Route extends RouteDefinition, Context> = (
  context: Context,
  input: ParsedRouteInput<Route> & HttpExchange,
) => RouteResponse<Route> | Promise<RouteResponse<Route>>;

/** Fastify has validated these parts against the route's schemas. */
function getInput<Route extends RouteDefinition>(
  exchange: HttpExchange,
): ParsedRouteInput<Route> & HttpExchange {
  const { params, query, body } = exchange.request;
  return { params, query, body, ...exchange } as ParsedRouteInput<Route> & HttpExchange;
}

/** The usual handler: `callback` runs in one transaction of the caller's agency. */
export function handleRoute<Route extends ProtectedRoute>(
  route: Route,
  callback: Callback<Route, TransactionContext<RouteScope<Route>>>,
): RouteHandler {
  return handleRouteWithoutTransaction(route, (scope, input) =>
    runAgencyTransaction(scope, (context) => callback(context, input)),
  );
}

/** For a route that hashes a password, reads an upload or calls another host between transactions. */
export function handleRouteWithoutTransaction<Route extends ProtectedRoute>(
  route: Route,
  callback: Callback<Route, RouteScope<Route>>,
): RouteHandler {
  return {
    route,
    handle: async (dependencies, principal, exchange) =>
      callback({ dependencies, ...principal } as RouteScope<Route>, getInput<Route>(exchange)),
  };
}

/** For a route that holds a whole file in memory. An agency's requests wait with their uploads unread. */
export function handleBulkRoute<Route extends ProtectedRoute>(
  route: Route,
  callback: Callback<Route, RouteScope<Route>>,
): RouteHandler {
  return handleRouteWithoutTransaction(route, (scope, input) =>
    scope.dependencies.bulkRouteLimiter.runCallback(scope.agency.id, async () =>
      callback(scope, input),
    ),
  );
}

export function handlePublicRoute<Route extends PublicRoute>(
  route: Route,
  callback: Callback<Route, Dependencies>,
): RouteHandler {
  return {
    route,
    handle: async (dependencies, _principal, exchange) =>
      callback(dependencies, getInput<Route>(exchange)),
  };
}
