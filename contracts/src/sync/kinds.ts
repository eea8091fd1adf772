import type { Permission } from '../permissions';
import type { Resource } from '../realtime';

export const IMPORT_KINDS = ['employees', 'clients', 'shifts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

interface ImportKindDefinition {
  label: string;
  /** Singular, as in "1 shift". */
  recordName: string;
  permission: Permission;
  resources: readonly Resource[];
}

export const IMPORT_KIND_DEFINITIONS: Record<ImportKind, ImportKindDefinition> = {
  employees: {
    label: 'Employees',
    recordName: 'employee',
    permission: 'directory.edit',
    resources: ['directory'],
  },
  clients: {
    label: 'Clients',
    recordName: 'client',
    permission: 'directory.edit',
    resources: ['directory'],
  },
  shifts: {
    label: 'Schedule',
    recordName: 'shift',
    permission: 'shifts.manage',
    resources: ['shifts'],
  },
};
