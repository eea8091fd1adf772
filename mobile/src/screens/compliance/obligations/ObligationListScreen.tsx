import { countDaysBetween } from '@hearthline/contracts/calendar';
import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import {
  obligationFilterSchema,
  type Obligation,
  type ObligationCounts,
  type ObligationFilter,
} from '@hearthline/contracts/compliance/obligation-schemas';
import { formatDate } from '@hearthline/contracts/format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openDrawerScreen } from '../../../components/navigation/actions';
import { ActionButton } from '../../../components/shared/ActionButton';
import { FilterChips, type FilterOption } from '../../../components/shared/FilterChips';
import { RecordList } from '../../../components/shared/RecordList';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../../components/shared/ScreenScroll';
import { StateMessage } from '../../../components/shared/StateMessage';
import { useAccount, useAgencyToday } from '../../../context/account';
import { useApiList, useApiQuery } from '../../../hooks/api';
import { useStateName } from '../use-state-name';
import { ObligationRow } from './ObligationRow';

const SOON_SECTION_DAYS = 30;

const EMPTY_FILTER_TEXTS: Record<ObligationFilter, { title: string; hint: string }> = {
  pending: { title: 'All caught up', hint: 'Every obligation is done.' },
  open: { title: 'Nothing coming up', hint: 'Add your next deadline to get its reminders.' },
  overdue: { title: 'Nothing overdue', hint: 'Anything that passes its due date shows here.' },
  done: {
    title: 'Nothing done yet',
    hint: 'Obligations you mark done stay here with their evidence.',
  },
  void: { title: 'Nothing voided', hint: 'An owner can void an obligation that was a mistake.' },
};

function listFilterOptions(counts: ObligationCounts | undefined): FilterOption<ObligationFilter>[] {
  const options: FilterOption<ObligationFilter>[] = [
    { value: 'pending', label: 'To do', count: counts && counts.open + counts.overdue },
    { value: 'overdue', label: 'Overdue', count: counts?.overdue },
    { value: 'done', label: 'Done', count: counts?.done },
  ];
  return counts?.void
    ? [...options, { value: 'void', label: 'Voided', count: counts.void }]
    : options;
}

function getSectionTitle({ status, dueDate }: Obligation, today: string): string {
  if (status === 'overdue') return 'Overdue';
  if (status !== 'open') return formatDate(dueDate, 'monthYear');
  return countDaysBetween(today, dueDate) <= SOON_SECTION_DAYS
    ? `Next ${SOON_SECTION_DAYS} days`
    : 'Later';
}

function openNewObligation(): void {
  router.push('/obligations/new');
}

function FirstObligationMessage(): ReactNode {
  const stateName = useStateName();
  return (
    <StateMessage
      icon="clipboard-check-outline"
      title="No obligations yet"
      hint="Add a deadline, like your license renewal, and we’ll send reminders before it’s due."
      action={{
        label: 'Add obligation',
        icon: 'plus',
        requiresConnection: true,
        onPress: openNewObligation,
      }}
    >
      <ActionButton
        label={`See ${stateName} requirements`}
        variant="text"
        onPress={() => openDrawerScreen('/requirements')}
      />
    </StateMessage>
  );
}

export function ObligationListScreen(): ReactNode {
  const { agency } = useAccount();
  const today = useAgencyToday();
  const status = obligationFilterSchema.catch('pending').parse(useLocalSearchParams().status);
  const countsQuery = useApiQuery(obligationRoutes.getObligationCounts, {});
  const listQuery = useApiList(obligationRoutes.listObligations, { query: { status } });
  const hasNoObligations =
    countsQuery.data && Object.values(countsQuery.data).every((count) => count === 0);

  return (
    <ScreenLayout
      title="Obligations"
      subtitle={agency.name}
      permission="compliance.manage"
      headerActions={
        <RoundButton
          icon="plus"
          label="Add obligation"
          variant="primary"
          requiresConnection
          onPress={openNewObligation}
        />
      }
    >
      {hasNoObligations ? (
        <ScreenScroll onRefresh={countsQuery.refetch}>
          <FirstObligationMessage />
        </ScreenScroll>
      ) : (
        <RecordList
          query={listQuery}
          onRefresh={countsQuery.refetch}
          renderRow={(obligation) => <ObligationRow obligation={obligation} />}
          getSection={(obligation) => ({ title: getSectionTitle(obligation, today) })}
          emptyState={{ icon: 'clipboard-check-outline', ...EMPTY_FILTER_TEXTS[status] }}
          scrollKey={status}
          hasFixedHeader
          header={
            <FilterChips
              options={listFilterOptions(countsQuery.data)}
              value={status}
              onChange={(value) => router.setParams({ status: value })}
            />
          }
        />
      )}
    </ScreenLayout>
  );
}
