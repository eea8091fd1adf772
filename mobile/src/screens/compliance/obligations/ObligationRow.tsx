import { countDaysBetween } from '@hearthline/contracts/calendar';
import type { Obligation } from '@hearthline/contracts/compliance/obligation-schemas';
import { describeObligationStatus } from '@hearthline/contracts/compliance/rules';
import { formatCount } from '@hearthline/contracts/format';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { RecordRow } from '../../../components/shared/RecordRow';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { useAgencyToday } from '../../../context/account';
import { formatDueDate, getObligationAppearance } from './obligation-appearance';

export const ObligationRow = memo(function ObligationRow({
  obligation,
}: {
  obligation: Obligation;
}): ReactNode {
  const today = useAgencyToday();
  const { icon, hue } = getObligationAppearance(obligation, today);
  const isOverdue = obligation.status === 'overdue';
  const label = isOverdue
    ? formatCount(countDaysBetween(obligation.dueDate, today), 'day')
    : describeObligationStatus(obligation);
  return (
    <RecordRow
      leading={<TintedIcon name={icon} hue={hue} />}
      title={obligation.title}
      subtitle={`${obligation.ownerName} · Due ${formatDueDate(obligation.dueDate, today)}`}
      accessibilityDetail={isOverdue ? 'Overdue' : undefined}
      tag={{ label, hue }}
      edgeHue={isOverdue ? hue : undefined}
      onPress={() => router.push(`/obligations/${obligation.id}`)}
    />
  );
});
