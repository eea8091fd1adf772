import type { ServerModule } from '../../infrastructure/server-module';

export const auditModule: ServerModule = { routeHandlers: [] };
