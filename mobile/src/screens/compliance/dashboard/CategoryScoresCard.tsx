import type { Scorecard } from '@hearthline/contracts/compliance/dashboard-schemas';
import { CATEGORY_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import type { ReactNode } from 'react';
import { LabeledBar } from '../../../components/charts/LabeledBar';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ContentCard } from '../../../components/shared/ContentCard';

export function CategoryScoresCard({ categories }: Pick<Scorecard, 'categories'>): ReactNode {
  return (
    <ContentCard title="By category" accessory="Lowest first" gap="lg">
      {categories.map(({ category, onTimeCount, dueCount, score }) => (
        <LabeledBar
          key={category}
          label={CATEGORY_LABELS[category]}
          detail={`${onTimeCount} of ${dueCount}`}
          value={`${score}%`}
        >
          <ProgressBar fraction={score / 100} />
        </LabeledBar>
      ))}
    </ContentCard>
  );
}
