import type { Home } from '@hearthline/contracts/home/schemas';
import type { Permission } from '@hearthline/contracts/permissions';
import type { IconName } from '../../design-system/Icon';
import type { Hue } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';

export interface DrawerItem {
  /** The name of a file in app/(app)/(drawer). */
  routeName: string;
  label: string;
  icon: IconName;
  permission: Permission;
  /** The first badge whose count is above zero is shown. */
  badges?: { countField: Extract<keyof Home, `${string}Count`>; label: string; hue: Hue }[];
}

export const DRAWER_SECTIONS: { title?: string; items: DrawerItem[] }[] = [
  {
    items: [{ routeName: 'index', label: 'Home', icon: 'home-outline', permission: 'account.use' }],
  },
  {
    title: 'Operations',
    items: [
      {
        routeName: 'shifts',
        label: 'Shifts Today',
        icon: 'calendar-clock-outline',
        permission: 'shifts.manage',
        badges: [{ countField: 'openShiftCount', label: 'open', hue: STATUS_HUES.open }],
      },
      {
        routeName: 'shift-queue',
        label: 'Shift Queue',
        icon: 'playlist-check',
        permission: 'shifts.manage',
        badges: [{ countField: 'queuedShiftCount', label: 'to do', hue: STATUS_HUES.pending }],
      },
      {
        routeName: 'availability',
        label: 'Availability',
        icon: 'calendar-account-outline',
        permission: 'shifts.manage',
      },
      {
        routeName: 'messages',
        label: 'Messages',
        icon: 'message-text-outline',
        permission: 'messages.use',
        badges: [
          { countField: 'unreadStatCount', label: 'STAT', hue: STATUS_HUES.stat },
          { countField: 'unreadMessageCount', label: 'new', hue: STATUS_HUES.selected },
        ],
      },
    ],
  },
  {
    title: 'Clinical',
    items: [
      {
        routeName: 'notes',
        label: 'Note Review',
        icon: 'file-document-outline',
        permission: 'clinical.manage',
        badges: [{ countField: 'unreviewedNoteCount', label: 'to do', hue: STATUS_HUES.pending }],
      },
      {
        routeName: 'clinical-alerts',
        label: 'Clinical Alerts',
        icon: 'alert-outline',
        permission: 'clinical.manage',
        badges: [{ countField: 'highAlertCount', label: 'high', hue: STATUS_HUES.high }],
      },
      {
        routeName: 'care-metrics',
        label: 'Care Metrics',
        icon: 'heart-pulse',
        permission: 'clinical.manage',
      },
    ],
  },
  {
    title: 'Finance',
    items: [
      { routeName: 'revenue', label: 'Revenue', icon: 'chart-bar', permission: 'revenue.read' },
      {
        routeName: 'pnl',
        label: 'P&L and Budget',
        icon: 'scale-balance',
        permission: 'pnl.manage',
      },
      {
        routeName: 'projection',
        label: 'Billing Projection',
        icon: 'trending-up',
        permission: 'revenue.read',
      },
    ],
  },
  {
    title: 'Compliance',
    items: [
      {
        routeName: 'compliance',
        label: 'Dashboard',
        icon: 'shield-check-outline',
        permission: 'compliance.manage',
      },
      {
        routeName: 'obligations',
        label: 'Obligations',
        icon: 'clipboard-check-outline',
        permission: 'compliance.manage',
        badges: [
          { countField: 'overdueObligationCount', label: 'overdue', hue: STATUS_HUES.overdue },
        ],
      },
      {
        routeName: 'requirements',
        label: 'State Requirements',
        icon: 'bank-outline',
        permission: 'compliance.manage',
      },
      {
        routeName: 'policies',
        label: 'Policies',
        icon: 'book-open-outline',
        permission: 'policies.draft',
      },
    ],
  },
  {
    title: 'People',
    items: [
      {
        routeName: 'directory',
        label: 'Directory',
        icon: 'account-group-outline',
        permission: 'directory.read',
      },
      {
        routeName: 'credentials',
        label: 'Credentials',
        icon: 'card-account-details-outline',
        permission: 'credentials.own',
        badges: [
          { countField: 'expiredCredentialCount', label: 'expired', hue: STATUS_HUES.expired },
          { countField: 'expiringCredentialCount', label: 'expiring', hue: STATUS_HUES.expiring },
        ],
      },
    ],
  },
  {
    title: 'Agency',
    items: [
      { routeName: 'imports', label: 'Import', icon: 'tray-arrow-up', permission: 'imports.use' },
      {
        routeName: 'users',
        label: 'Users & Roles',
        icon: 'account-key-outline',
        permission: 'users.manage',
      },
      { routeName: 'audit-log', label: 'Audit Log', icon: 'history', permission: 'audit.read' },
      {
        routeName: 'settings',
        label: 'Agency Settings',
        icon: 'cog-outline',
        permission: 'agency.manage',
      },
      {
        routeName: 'account',
        label: 'My Account',
        icon: 'account-circle-outline',
        permission: 'account.use',
      },
    ],
  },
];
