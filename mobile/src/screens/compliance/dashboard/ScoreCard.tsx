import type { ComplianceDashboard } from '@hearthline/contracts/compliance/dashboard-schemas';
import { NO_ITEMS_DUE_LABEL } from '@hearthline/contracts/compliance/vocabulary';
import { formatCount, formatNumber } from '@hearthline/contracts/format';
import type { ReactNode } from 'react';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { ContentCard, Hairline } from '../../../components/shared/ContentCard';
import { AppText } from '../../../design-system/AppText';
import { Column, Row, useIsNarrow } from '../../../design-system/layout';
import type { Hue } from '../../../design-system/palette';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { spacing } from '../../../design-system/tokens';

function CountRow({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color?: Hue;
}): ReactNode {
  return (
    <Row accessible gap="sm" style={{ paddingVertical: spacing.sm }}>
      <AppText grow color={color}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={color} tabular>
        {formatNumber(count)}
      </AppText>
    </Row>
  );
}

export function ScoreCard({ dashboard }: { dashboard: ComplianceDashboard }): ReactNode {
  const isNarrow = useIsNarrow();
  const { score, dueCount, movedCount, overdueCount } = dashboard;
  const Container = isNarrow ? Column : Row;
  return (
    <ContentCard>
      <Container gap="xl" align="center">
        <ProgressRing
          fraction={score / 100}
          value={`${score}%`}
          label={dueCount === 0 ? NO_ITEMS_DUE_LABEL : 'On time'}
        />
        <Column grow={!isNarrow} justify="center" style={{ alignSelf: 'stretch' }}>
          <AppText
            variant="label"
            color="secondary"
          >{`${formatCount(dueCount, 'obligation')} due`}</AppText>
          <CountRow label="Done on time" count={dashboard.onTimeCount} />
          <Hairline />
          <CountRow label="Done late" count={dashboard.lateCount} />
          <Hairline />
          {movedCount > 0 && (
            <>
              <CountRow label="Missed, moved" count={movedCount} />
              <Hairline />
            </>
          )}
          <CountRow
            label="Overdue"
            count={overdueCount}
            color={overdueCount > 0 ? STATUS_HUES.overdue : undefined}
          />
        </Column>
      </Container>
    </ContentCard>
  );
}
