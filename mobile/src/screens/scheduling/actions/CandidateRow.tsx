import { formatCount, formatDuration, formatEmployeeName } from '@hearthline/contracts/format';
import type { AvailabilityMatch, Candidate } from '@hearthline/contracts/scheduling/action-schemas';
import type { ReactNode } from 'react';
import { InitialsAvatar } from '../../../components/shared/InitialsAvatar';
import { AppText } from '../../../design-system/AppText';
import { Icon, type IconName } from '../../../design-system/Icon';
import { Column, Row, SplitRow } from '../../../design-system/layout';
import type { ForegroundColor } from '../../../design-system/palette';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { spacing } from '../../../design-system/tokens';

const AVAILABILITY_REASONS: Record<AvailabilityMatch, Reason> = {
  available: { icon: 'calendar-check-outline', text: 'Available', color: STATUS_HUES.valid },
  unknown: { icon: 'calendar-question-outline', text: 'No availability set', color: 'secondary' },
  partial: { icon: 'calendar-alert-outline', text: 'Partly available', color: STATUS_HUES.medium },
  unavailable: {
    icon: 'calendar-remove-outline',
    text: 'Outside their hours',
    color: STATUS_HUES.medium,
  },
};

interface Reason {
  icon: IconName;
  text: string;
  color: ForegroundColor;
}

function getCredentialReason(problems: string[]): Reason {
  return problems.length === 0
    ? { icon: 'shield-check-outline', text: 'No credential issues', color: STATUS_HUES.valid }
    : { icon: 'shield-alert-outline', text: problems.join(', '), color: STATUS_HUES.expired };
}

function getOvertimeReason(minutesLeft: number): Reason {
  if (minutesLeft < 0) {
    return {
      icon: 'timer-plus-outline',
      text: `${formatDuration(-minutesLeft)} into overtime`,
      color: STATUS_HUES.overtime,
    };
  }
  const roundedMinutes = minutesLeft < 60 ? minutesLeft : minutesLeft - (minutesLeft % 30);
  return {
    icon: 'timer-outline',
    text: `${formatDuration(roundedMinutes)} to overtime`,
    color: 'secondary',
  };
}

function listReasons(candidate: Candidate): Reason[] {
  const { availability, credentialProblems, minutesBeforeOvertime, pastVisitCount } = candidate;
  const visits =
    pastVisitCount > 0 ? formatCount(pastVisitCount, 'past visit') : 'New to this client';
  return [
    AVAILABILITY_REASONS[availability],
    getCredentialReason(credentialProblems),
    getOvertimeReason(minutesBeforeOvertime),
    { icon: 'account-heart-outline', text: visits, color: 'secondary' },
  ];
}

export function CandidateRow({
  candidate,
  action,
}: {
  candidate: Candidate;
  action?: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
      <SplitRow>
        <Row gap="md">
          <InitialsAvatar name={candidate.name} />
          <AppText grow variant="bodyStrong">
            {formatEmployeeName(candidate.name, candidate.discipline)}
          </AppText>
        </Row>
        {action}
      </SplitRow>
      <Row wrap align="flex-start" style={{ rowGap: spacing.xs }}>
        {listReasons(candidate).map(({ icon, text, color }) => (
          <Row key={icon} gap="xs" align="flex-start" style={{ minWidth: '50%', maxWidth: '100%' }}>
            <Icon name={icon} color={color} size="sm" />
            <AppText variant="caption" color={color}>
              {text}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
