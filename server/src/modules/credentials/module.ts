import type { ServerModule } from '../../infrastructure/server-module';

export const credentialsModule: ServerModule = { routeHandlers: [] };
