import type { ServerModule } from '../../infrastructure/server-module';

export const clinicalModule: ServerModule = { routeHandlers: [] };
