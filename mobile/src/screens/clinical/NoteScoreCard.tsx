import {
  PASSING_SCORE,
  RUBRIC_SCORER_NAME,
  type RubricElementKey,
} from '@hearthline/contracts/clinical/rules';
import type { NoteDetail, RubricElement } from '@hearthline/contracts/clinical/schemas';
import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ProgressRing } from '../../components/charts/ProgressRing';
import { ContentCard } from '../../components/shared/ContentCard';
import { StatusTag } from '../../components/shared/StatusTag';
import { AppText } from '../../design-system/AppText';
import { Column, Row, useHasLargeText } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { getNoteTag } from './note-labels';

const SCORE_RING_SIZE = 112;

/** A model may return other keys. */
const ELEMENT_LABELS = new Map<string, string>([
  ['measurements', 'Readings'],
  ['assessment', 'Assessment'],
  ['care', 'Care given'],
  ['response', 'Response'],
  ['teaching', 'Teaching'],
  ['follow_up', 'Follow-up'],
  ['plan', 'Next visit'],
] satisfies [RubricElementKey, string][]);

function ElementRow({
  element: { key, points, maxPoints },
}: {
  element: RubricElement;
}): ReactNode {
  const label = ELEMENT_LABELS.get(key) ?? key.replace(/_/g, ' ');
  const fraction = maxPoints > 0 ? points / maxPoints : 0;
  return (
    <Column gap="xxs" accessible aria-label={`${label}: ${points} of ${maxPoints}`}>
      <Row gap="xs">
        <AppText variant="caption" grow>
          {label}
        </AppText>
        <AppText variant="caption" color={points === 0 ? STATUS_HUES.medium : 'secondary'} tabular>
          {points}/{maxPoints}
        </AppText>
      </Row>
      <ProgressBar
        fraction={fraction}
        color={fraction * 100 < PASSING_SCORE ? STATUS_HUES.medium : 'primary'}
      />
    </Column>
  );
}

function describeScorer({ scorerName, originalScore, overrideReason }: NoteDetail): string {
  if (scorerName === null) return 'Score entered by a reviewer';
  const scorer =
    scorerName === RUBRIC_SCORER_NAME
      ? 'the built-in rubric (rule-based)'
      : `the AI model “${scorerName}”`;
  return overrideReason ? `Originally scored ${originalScore} by ${scorer}` : `Scored by ${scorer}`;
}

export function NoteScoreCard({ note, score }: { note: NoteDetail; score: number }): ReactNode {
  const { rubricElements } = note;
  const hasLargeText = useHasLargeText();
  const earnedPoints = rubricElements.reduce((sum, { points }) => sum + points, 0);
  const deductedPoints = Math.round(earnedPoints - (note.originalScore ?? 0));
  return (
    <ContentCard>
      <Row gap="lg" justify="center" wrap={hasLargeText}>
        <Column gap="md" align="center">
          <ProgressRing
            size={SCORE_RING_SIZE}
            fraction={score / 100}
            value={String(score)}
            label="of 100"
            accessibilityLabel={`Score: ${score} of 100`}
          />
          <StatusTag {...getNoteTag(note)} />
        </Column>
        {rubricElements.length > 0 && (
          <Column grow gap="xs" style={hasLargeText && { minWidth: '100%' }}>
            {rubricElements.map((element, index) => (
              <ElementRow key={index} element={element} />
            ))}
            {deductedPoints > 0 && (
              <Row>
                <AppText variant="caption" grow>
                  Deductions
                </AppText>
                <AppText variant="caption" color={STATUS_HUES.medium} tabular>
                  −{deductedPoints}
                </AppText>
              </Row>
            )}
          </Column>
        )}
      </Row>
      <AppText variant="caption" color="secondary" align="center">
        {describeScorer(note)}
      </AppText>
    </ContentCard>
  );
}
