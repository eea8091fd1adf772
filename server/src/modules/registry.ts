import type { ServerModule } from '../infrastructure/server-module';
import { authModule } from './auth/module';
import { homeModule } from './home/module';
import { schedulingModule } from './scheduling/module';

export const SERVER_MODULES: ServerModule[] = [authModule, schedulingModule, homeModule];
