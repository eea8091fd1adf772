export const ROLES = ['owner', 'admin', 'don', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Administrator',
  don: 'Director of nursing',
  staff: 'Staff',
};

/** `financeAdmin` is an admin whose `financeAccess` is true. */
type Grantee = Role | 'financeAdmin';

const PERMISSION_GRANTEES = {
  'account.use': ['owner', 'admin', 'don', 'staff'],
  'messages.use': ['owner', 'admin', 'don', 'staff'],
  'credentials.own': ['owner', 'admin', 'don', 'staff'],
  'messages.sendStat': ['owner', 'admin', 'don'],
  'directory.read': ['owner', 'admin', 'don'],
  'policies.draft': ['owner', 'admin', 'don'],
  'imports.use': ['owner', 'admin', 'don'],
  'shifts.manage': ['owner', 'admin'],
  'credentials.manage': ['owner', 'admin'],
  'directory.edit': ['owner', 'admin'],
  'compliance.manage': ['owner', 'admin'],
  'policies.publish': ['owner', 'admin'],
  'clinical.manage': ['owner', 'don'],
  'revenue.read': ['owner', 'financeAdmin'],
  'pnl.manage': ['owner'],
  'users.manage': ['owner'],
  'audit.read': ['owner'],
  'agency.manage': ['owner'],
} as const satisfies Record<string, readonly Grantee[]>;

export type Permission = keyof typeof PERMISSION_GRANTEES;

interface PermissionSubject {
  role: Role;
  financeAccess: boolean;
}

export function hasPermission(user: PermissionSubject, permission: Permission): boolean {
  const grantees: readonly Grantee[] = PERMISSION_GRANTEES[permission];
  const isFinanceAdmin = user.role === 'admin' && user.financeAccess;
  return grantees.includes(user.role) || (isFinanceAdmin && grantees.includes('financeAdmin'));
}
