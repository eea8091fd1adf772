import type { ServerModule } from '../../infrastructure/server-module';

export const complianceModule: ServerModule = { routeHandlers: [] };
