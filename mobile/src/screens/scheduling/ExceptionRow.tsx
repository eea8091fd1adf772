import { formatDateTime } from '@hearthline/contracts/format';
import { describeException } from '@hearthline/contracts/scheduling/labels';
import type { ExceptionType, ShiftException } from '@hearthline/contracts/scheduling/schemas';
import { useState, type ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { RowButton } from '../../components/shared/RowButton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { AppText } from '../../design-system/AppText';
import type { IconName } from '../../design-system/Icon';
import { useIsNarrow } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { ResolveExceptionSheet } from './ResolveExceptionSheet';

const EXCEPTION_ICONS: Record<ExceptionType, IconName> = {
  late_clock_in: 'clock-alert-outline',
  missed_visit: 'calendar-remove-outline',
  overtime: 'timer-plus-outline',
  gps_mismatch: 'map-marker-alert-outline',
};

function describeResolution({ resolvedAt, resolvedByName }: ShiftException): string {
  if (!resolvedAt) return 'Open exception';
  return `${resolvedByName ? `Resolved by ${resolvedByName}` : 'No longer applies'} · ${formatDateTime(resolvedAt)}`;
}

export function ExceptionRow({ exception }: { exception: ShiftException }): ReactNode {
  const [isResolving, setIsResolving] = useState(false);
  const isNarrow = useIsNarrow();
  const openHue = exception.status === 'open' ? STATUS_HUES[exception.type] : undefined;
  const title = describeException(exception);
  return (
    <>
      <RecordRow
        leading={
          !isNarrow && (
            <TintedIcon
              name={openHue ? EXCEPTION_ICONS[exception.type] : 'check'}
              hue={openHue ?? STATUS_HUES.resolved}
            />
          )
        }
        title={title}
        subtitle={describeResolution(exception)}
        subtitleColor={openHue}
        edgeHue={openHue}
        action={
          openHue && (
            <RowButton
              label="Resolve"
              accessibilityLabel={`Resolve: ${title}`}
              requiresConnection
              onPress={() => setIsResolving(true)}
            />
          )
        }
      >
        {exception.note ? <AppText>{exception.note}</AppText> : null}
      </RecordRow>
      {isResolving && (
        <ResolveExceptionSheet exception={exception} onDismiss={() => setIsResolving(false)} />
      )}
    </>
  );
}
