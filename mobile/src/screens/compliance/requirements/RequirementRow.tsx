import type { Requirement } from '@hearthline/contracts/compliance/requirement-schemas';
import { CATEGORY_LABELS, VERIFY_LABEL } from '@hearthline/contracts/compliance/vocabulary';
import { formatCount } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { RecordRow } from '../../../components/shared/RecordRow';
import { StatusTag, type StatusTagProps } from '../../../components/shared/StatusTag';
import { useAgencyToday } from '../../../context/account';
import { Row } from '../../../design-system/layout';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { spacing } from '../../../design-system/tokens';
import { formatDueDate } from '../obligations/obligation-appearance';

function getCoverageTag(
  { obligationCount, nextDueDate }: Requirement,
  today: string,
): StatusTagProps {
  if (obligationCount === 0) return { label: 'No obligation', hue: STATUS_HUES.inactive };
  if (!nextDueDate)
    return { label: `${formatCount(obligationCount, 'obligation')} done`, hue: STATUS_HUES.done };
  if (nextDueDate < today) return { label: 'Obligation overdue', hue: STATUS_HUES.overdue };
  return { label: `Next due ${formatDueDate(nextDueDate, today)}`, hue: STATUS_HUES.low };
}

export const RequirementRow = memo(function RequirementRow({
  requirement,
}: {
  requirement: Requirement;
}): ReactNode {
  const coverageTag = getCoverageTag(requirement, useAgencyToday());
  const tags = requirement.needsVerification
    ? [coverageTag, { label: VERIFY_LABEL, hue: STATUS_HUES.pending }]
    : [coverageTag];
  return (
    <RecordRow
      title={requirement.title}
      subtitle={`${requirement.code} · ${CATEGORY_LABELS[requirement.category]}`}
      accessibilityDetail={tags.map((tag) => tag.label).join(', ')}
      onPress={() => router.push(`/requirements/${requirement.id}`)}
    >
      <Row gap="xs" wrap style={{ paddingTop: spacing.xs }}>
        {tags.map((tag) => (
          <StatusTag key={tag.label} {...tag} />
        ))}
      </Row>
    </RecordRow>
  );
});
