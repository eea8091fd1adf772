import type { RouteHandler } from '../../../infrastructure/http/route-handlers';

export const statementRouteHandlers: RouteHandler[] = [];
