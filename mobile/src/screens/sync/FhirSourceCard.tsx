import { formatDateTime, formatTime } from '@hearthline/contracts/format';
import { syncHistoryRoutes, type FhirStatus } from '@hearthline/contracts/sync/history';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import { useIsNarrow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiMutation } from '../../hooks/api';

function describeStatus({ isSyncing, lastSuccessAt }: FhirStatus): string {
  if (isSyncing) return 'Syncing now…';
  return lastSuccessAt ? `Synced ${formatDateTime(lastSuccessAt)}` : 'Not synced yet';
}

/** The hourly directory pull. `source` is null when the provider has set none. */
export function FhirSourceCard({ source }: { source: FhirStatus | null }): ReactNode {
  const isNarrow = useIsNarrow();
  const requestPull = useApiMutation(syncHistoryRoutes.requestFhirPull, {
    successMessage: 'Sync started',
  });
  if (!source) {
    return (
      <RowGroup>
        <RecordRow
          leading={<TintedIcon name="sync-off" hue={STATUS_HUES.inactive} />}
          title="Hourly sync is off"
          subtitle="Your provider can connect your system’s directory."
        />
      </RowGroup>
    );
  }

  const hue = source.failureMessage ? STATUS_HUES.failed : STATUS_HUES.done;
  return (
    <>
      <RowGroup>
        <RecordRow
          leading={!isNarrow && <TintedIcon name="sync" hue={hue} />}
          title="Hourly directory sync"
          subtitle={describeStatus(source)}
          action={
            <RowButton
              label="Sync now"
              requiresConnection
              isPending={source.isSyncing || requestPull.isPending}
              onPress={() => requestPull.submit({})}
            />
          }
        >
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {source.host}
          </AppText>
        </RecordRow>
      </RowGroup>
      {source.failureMessage !== null && !source.isSyncing && (
        <NoticeBanner
          title="The last sync failed"
          message={`${source.failureMessage} Nothing was changed. We’ll try again at ${formatTime(source.nextAttemptAt)}.`}
        />
      )}
    </>
  );
}
