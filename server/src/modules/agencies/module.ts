import type { ServerModule } from '../../infrastructure/server-module';

export const agenciesModule: ServerModule = { routeHandlers: [] };
