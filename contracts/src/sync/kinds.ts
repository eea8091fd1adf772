import type { Permission } from '../permissions';
import type { Resource } from '../realtime';

export const IMPORT_KINDS = [
  'employees',
  'clients',
  'shifts',
  'availability',
  'credentials',
  'notes',
  'revenue',
] as const;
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
  availability: {
    label: 'Availability',
    recordName: 'availability block',
    permission: 'shifts.manage',
    resources: ['availability'],
  },
  credentials: {
    label: 'Credentials',
    recordName: 'credential',
    permission: 'credentials.manage',
    resources: ['credentials'],
  },
  notes: {
    label: 'Notes',
    recordName: 'note',
    permission: 'clinical.manage',
    resources: ['notes', 'clinicalAlerts'],
  },
  revenue: {
    label: 'Revenue',
    recordName: 'revenue line',
    permission: 'pnl.manage',
    resources: ['revenue'],
  },
};
