import { formatDate, formatNumber } from '@hearthline/contracts/format';
import type { Home } from '@hearthline/contracts/home/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { SummaryTile } from '../../components/shared/SummaryTile';
import { EqualColumns } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';

export function ClinicalCard({ home }: { home: Home }): ReactNode {
  const { date, highAlertCount = 0, unreviewedNoteCount = 0 } = home;
  return (
    <ContentCard title="Clinical" accessory={formatDate(date, 'weekdayMonthDay')}>
      <EqualColumns gap="sm">
        <SummaryTile
          value={formatNumber(highAlertCount)}
          label="High alerts"
          color={highAlertCount > 0 ? STATUS_HUES.high : 'text'}
          onPress={() => router.navigate('/clinical-alerts')}
        />

        <SummaryTile
          value={formatNumber(unreviewedNoteCount)}
          label="Notes to review"
          onPress={() => router.navigate('/notes')}
        />
      </EqualColumns>
    </ContentCard>
  );
}
