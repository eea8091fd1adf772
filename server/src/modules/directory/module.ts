import type { ServerModule } from '../../infrastructure/server-module';

export const directoryModule: ServerModule = { routeHandlers: [] };
