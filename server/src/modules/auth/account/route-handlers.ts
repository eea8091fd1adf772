import type { RouteHandler } from '../../../infrastructure/http/route-handlers';

export const accountRouteHandlers: RouteHandler[] = [];
