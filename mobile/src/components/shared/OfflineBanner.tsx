import { getInstantDate, toOffsetInstant } from '@hearthline/contracts/calendar';
import { formatDate, formatTime } from '@hearthline/contracts/format';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { useAccount, useAgencyToday } from '../../context/account';
import { Gutter } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { useIsOffline } from '../../services/connectivity';
import { NoticeBanner } from './NoticeBanner';

/** When the oldest response on the screen was received. */
function useOldestUpdateTime(): number | undefined {
  const queryCache = useQueryClient().getQueryCache();
  const subscribeToQueries = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return useSyncExternalStore(subscribeToQueries, () => {
    const updateTimes = queryCache
      .findAll({ type: 'active' })
      .filter((query) => query.meta?.isPersisted && query.state.data !== undefined)
      .map((query) => query.state.dataUpdatedAt);
    return updateTimes.length > 0 ? Math.min(...updateTimes) : undefined;
  });
}

function formatOfflineMessage(updatedAt: string, today: string): string {
  const message = `Offline — last updated ${formatTime(updatedAt)}`;
  return getInstantDate(updatedAt) === today
    ? message
    : `${message}, ${formatDate(updatedAt, 'monthDay')}`;
}

function OfflineNotice(): ReactNode {
  const { utcOffsetMinutes } = useAccount();
  const today = useAgencyToday();
  const updateTime = useOldestUpdateTime();
  const message = updateTime
    ? formatOfflineMessage(toOffsetInstant(updateTime, utcOffsetMinutes), today)
    : 'Offline';
  return (
    <Gutter style={{ paddingBottom: spacing.md }}>
      <NoticeBanner hue={STATUS_HUES.offline} icon="cloud-off-outline" message={message} />
    </Gutter>
  );
}

export function OfflineBanner(): ReactNode {
  return useIsOffline() && <OfflineNotice />;
}
