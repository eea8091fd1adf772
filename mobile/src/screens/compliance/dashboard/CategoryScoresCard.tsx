import type { Scorecard } from '@hearthline/contracts/compliance/dashboard-schemas';
import { CATEGORY_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ContentCard } from '../../../components/shared/ContentCard';
import { AppText } from '../../../design-system/AppText';
import { Column, Row } from '../../../design-system/layout';
import { sizes } from '../../../design-system/tokens';

export function CategoryScoresCard({ categories }: Pick<Scorecard, 'categories'>): ReactNode {
  return (
    <ContentCard title="By category" accessory="Lowest first" gap="lg">
      {categories.map(({ category, onTimeCount, dueCount, score }) => (
        <Column key={category} accessible gap="sm">
          <Row gap="md">
            <AppText grow>{CATEGORY_LABELS[category]}</AppText>
            <AppText
              variant="label"
              color="secondary"
              tabular
            >{`${onTimeCount} of ${dueCount}`}</AppText>
            <AppText
              variant="bodyStrong"
              align="right"
              tabular
              style={{ minWidth: sizes.control }}
            >{`${score}%`}</AppText>
          </Row>
          <ProgressBar fraction={score / 100} />
        </Column>
      ))}
    </ContentCard>
  );
}
