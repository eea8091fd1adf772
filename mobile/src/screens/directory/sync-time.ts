import { getInstantDate } from '@hearthline/contracts/calendar';
import { formatDate, formatDateTime, formatTime } from '@hearthline/contracts/format';

/** "Synced today, 9:42 AM", "Synced Jan 4, 9:42 AM" or "Synced Dec 4, 2026". */
export function describeSyncTime(syncedAt: string, today: string): string {
  if (getInstantDate(syncedAt) === today) return `Synced today, ${formatTime(syncedAt)}`;
  const isCurrentYear = syncedAt.startsWith(today.slice(0, 4));
  return `Synced ${isCurrentYear ? formatDateTime(syncedAt) : formatDate(syncedAt)}`;
}
