import { formatCount } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { RecordRow } from '../../components/shared/RecordRow';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { STATUS_HUES } from '../../design-system/status-hues';

export function RateMissingRow({ shiftCount }: { shiftCount: number }): ReactNode {
  return (
    <RecordRow
      leading={<TintedIcon name="currency-usd-off" hue={STATUS_HUES.missing} />}
      title="Rate missing"
      subtitle={`${formatCount(shiftCount, 'shift has', 'shifts have')} no amount, so these figures are too low`}
    />
  );
}
