import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { createClient, listClients, updateClient, viewClient } from './clients';
import { createEmployee, getEmployee, listEmployees, updateEmployee } from './employees';
import { getDirectorySummary } from './summary';

export const directoryModule: ServerModule = {
  routeHandlers: [
    handleRoute(directoryRoutes.getSummary, getDirectorySummary),
    handleRoute(directoryRoutes.listEmployees, (context, { query }) =>
      listEmployees(context, query),
    ),
    handleRoute(directoryRoutes.getEmployee, (context, { params }) =>
      getEmployee(context, params.id),
    ),
    handleRoute(directoryRoutes.createEmployee, (context, { body }) =>
      createEmployee(context, body),
    ),
    handleRoute(directoryRoutes.updateEmployee, (context, { params, body }) =>
      updateEmployee(context, params.id, body),
    ),
    handleRoute(directoryRoutes.listClients, (context, { query }) => listClients(context, query)),
    handleRoute(directoryRoutes.getClient, (context, { params }) => viewClient(context, params.id)),
    handleRoute(directoryRoutes.createClient, (context, { body }) => createClient(context, body)),
    handleRoute(directoryRoutes.updateClient, (context, { params, body }) =>
      updateClient(context, params.id, body),
    ),
  ],
};
