import { countDaysBetween } from '@hearthline/contracts/calendar';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import { isDoneLate } from '@hearthline/contracts/compliance/rules';
import { formatDate } from '@hearthline/contracts/format';
import type { IconName } from '../../../design-system/Icon';
import type { Hue } from '../../../design-system/palette';
import { STATUS_HUES } from '../../../design-system/status-hues';

const DUE_SOON_DAYS = 14;

interface ObligationAppearance {
  icon: IconName;
  hue: Hue;
}

export function getObligationAppearance(
  obligation: Obligation,
  today: string,
): ObligationAppearance {
  switch (obligation.status) {
    case 'overdue':
      return { icon: 'clipboard-alert-outline', hue: STATUS_HUES.overdue };
    case 'void':
      return { icon: 'clipboard-remove-outline', hue: STATUS_HUES.cancelled };
    case 'done':
      return {
        icon: 'clipboard-check-outline',
        hue: isDoneLate(obligation) ? STATUS_HUES.medium : STATUS_HUES.done,
      };
    case 'open': {
      const isDueSoon = countDaysBetween(today, obligation.dueDate) <= DUE_SOON_DAYS;
      return {
        icon: 'clipboard-clock-outline',
        hue: isDueSoon ? STATUS_HUES.expiring : STATUS_HUES.low,
      };
    }
  }
}

/** "Jan 5", or "Dec 31, 2026" in another year. */
export function formatDueDate(dueDate: string, today: string): string {
  if (dueDate === today) return 'today';
  return formatDate(dueDate, dueDate.startsWith(today.slice(0, 4)) ? 'monthDay' : 'monthDayYear');
}
