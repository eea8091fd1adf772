import type { ServerModule } from '../../infrastructure/server-module';

export const financeModule: ServerModule = { routeHandlers: [] };
