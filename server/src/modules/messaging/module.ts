import type { ServerModule } from '../../infrastructure/server-module';

export const messagingModule: ServerModule = { routeHandlers: [] };
