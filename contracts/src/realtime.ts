import type { Permission } from './permissions';

/** The permission that a socket needs to be told that a resource changed. */
export const RESOURCE_PERMISSIONS = {
  account: 'account.use',
  agency: 'account.use',
  notifications: 'account.use',
  users: 'account.use',
  apiKeys: 'agency.manage',
  auditEvents: 'audit.read',
  directory: 'directory.read',
  credentials: 'credentials.own',
  shifts: 'shifts.manage',
  availability: 'shifts.manage',
  conversations: 'messages.use',
  notes: 'clinical.manage',
  clinicalAlerts: 'clinical.manage',
  clinicalSettings: 'clinical.manage',
  revenue: 'revenue.read',
  pnl: 'pnl.manage',
  policies: 'policies.draft',
  obligations: 'compliance.manage',
  requirements: 'compliance.manage',
  imports: 'imports.use',
} as const satisfies Record<string, Permission>;

export type Resource = keyof typeof RESOURCE_PERMISSIONS;

export const RESOURCE_CHANGED_EVENT = 'resource:changed';

export interface ResourceChange {
  resource: Resource;
}
