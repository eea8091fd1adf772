import type { ServerModule } from '../infrastructure/server-module';
import { authModule } from './auth/module';
import { homeModule } from './home/module';
import { schedulingModule } from './scheduling/module';
import { syncModule } from './sync/module';

export const SERVER_MODULES: ServerModule[] = [
  authModule,
  schedulingModule,
  syncModule,
  homeModule,
];
