import { toOffsetInstant } from '@hearthline/contracts/calendar';
import { formatTime } from '@hearthline/contracts/format';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../context/account';
import { Gutter } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { spacing } from '../../design-system/tokens';
import { useIsOffline } from '../../services/connectivity';
import { NoticeBanner } from './NoticeBanner';

export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  const { utcOffsetMinutes } = useAccount();
  const queries = useQueryClient().getQueryCache().findAll({ type: 'active' });
  if (!isOffline) return null;

  const updatedAt = Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
  const message = updatedAt
    ? `Offline — last updated ${formatTime(toOffsetInstant(updatedAt, utcOffsetMinutes))}`
    : 'Offline';
  return (
    <Gutter style={{ paddingBottom: spacing.md }}>
      <NoticeBanner hue={STATUS_HUES.offline} icon="cloud-off-outline" message={message} />
    </Gutter>
  );
}
