import type { ServerModule } from '../../infrastructure/server-module';

export const filesModule: ServerModule = { routeHandlers: [] };
