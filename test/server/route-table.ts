import { buildRoutePath } from '@hearthline/contracts/routes';
import { SERVER_MODULES } from '@hearthline/server/modules/registry';

/**
 * Each file in route-examples/ exports `examples`: by "METHOD /path", a function that takes a test
 * agency, creates the records it needs, and returns an input that succeeds for `ownerClient`.
 * A route without params, body or required query needs none. A file may also export
 * `unauditedRoutes`: by the same key, why a route other than GET changes no record.
 */
const exampleFiles = Object.values(import.meta.glob('./route-examples/*.ts', { eager: true }));
const examples = Object.assign({}, ...exampleFiles.map((file) => file.examples));
const unauditedRoutes = Object.assign({}, ...exampleFiles.map((file) => file.unauditedRoutes));

/** Every route that the server registers. */
export const ROUTE_TABLE = SERVER_MODULES.flatMap((module) => module.routeHandlers).map(
  ({ route }) => {
    const name = `${route.method} ${route.path}`;
    return {
      name,
      route,
      createInput: examples[name] ?? (() => ({})),
      isAudited: route.method !== 'GET' && !unauditedRoutes[name],
    };
  },
);

export function sendRouteRequest(client, route, input) {
  return client.sendRequest(
    route.method,
    buildRoutePath(route, input),
    input.formData ?? input.body,
  );
}
