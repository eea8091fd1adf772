import { homeRoutes } from '@hearthline/contracts/home/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { getHome } from './service';

export const homeModule: ServerModule = {
  routeHandlers: [handleRoute(homeRoutes.getHome, getHome)],
};
