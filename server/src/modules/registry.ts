import type { ServerModule } from '../infrastructure/server-module';
import { agenciesModule } from './agencies/module';
import { auditModule } from './audit/module';
import { authModule } from './auth/module';
import { clinicalModule } from './clinical/module';
import { complianceModule } from './compliance/module';
import { credentialsModule } from './credentials/module';
import { directoryModule } from './directory/module';
import { filesModule } from './files/module';
import { financeModule } from './finance/module';
import { homeModule } from './home/module';
import { messagingModule } from './messaging/module';
import { notificationsModule } from './notifications/module';
import { schedulingModule } from './scheduling/module';
import { syncModule } from './sync/module';
import { usersModule } from './users/module';

export const SERVER_MODULES: ServerModule[] = [
  auditModule,
  agenciesModule,
  notificationsModule,
  authModule,
  filesModule,
  directoryModule,
  usersModule,
  credentialsModule,
  schedulingModule,
  messagingModule,
  clinicalModule,
  financeModule,
  complianceModule,
  syncModule,
  homeModule,
];
