import type { ServerModule } from '../../infrastructure/server-module';

export const usersModule: ServerModule = { routeHandlers: [] };
