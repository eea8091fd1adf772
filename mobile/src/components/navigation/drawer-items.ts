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
    ],
  },
  {
    title: 'Agency',
    items: [
      {
        routeName: 'imports',
        label: 'Import',
        icon: 'tray-arrow-up',
        permission: 'directory.edit',
      },
    ],
  },
];
