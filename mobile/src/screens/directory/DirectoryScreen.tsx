import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openDrawerScreen } from '../../components/navigation/actions';
import { FilterChips } from '../../components/shared/FilterChips';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import type { RowButtonProps } from '../../components/shared/RowButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SearchField } from '../../components/shared/SearchField';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useAgencyToday, usePermission } from '../../context/account';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiQuery } from '../../hooks/api';
import { usePersonList } from '../../hooks/people';
import { ClientFormSheet } from './ClientFormSheet';
import { PersonRow } from './PersonRow';
import { describeSyncTime } from './sync-time';

const TABS = [
  { value: 'employee', label: 'Employees' },
  { value: 'client', label: 'Clients' },
] as const;

const INACTIVE_LABELS = { employee: 'Inactive', client: 'Discharged' };

const REVIEW_SYNC_ACTION: RowButtonProps = {
  label: 'Review',
  accessibilityLabel: 'Review sync',
  onPress: () => openDrawerScreen('/imports'),
};

export function DirectoryScreen(): ReactNode {
  const today = useAgencyToday();
  const canEdit = usePermission('directory.edit');
  const personType = useLocalSearchParams().tab === 'client' ? 'client' : 'employee';
  const [status, setStatus] = useState<'active' | 'inactive'>('active');
  const [search, setSearch] = useState('');
  const [isAddingClient, setIsAddingClient] = useState(false);
  const summaryQuery = useApiQuery(directoryRoutes.getSummary, {});
  const listQuery = usePersonList(personType, search ? { search } : { status });
  const roster = summaryQuery.data?.[`${personType}s`];
  const inactiveLabel = INACTIVE_LABELS[personType];

  function getEmptyState(): StateMessageProps {
    const icon = personType === 'employee' ? 'account-group-outline' : 'account-heart-outline';
    if (search)
      return {
        icon: 'magnify',
        title: 'No matches',
        hint: `No ${personType} matches “${search}”. Try part of the name, or an ID.`,
      };
    if (status === 'inactive') {
      return {
        icon,
        hue: 'slate',
        title: `No ${inactiveLabel.toLowerCase()} ${personType}s`,
        hint: 'People who leave your agency are kept here, with their history.',
      };
    }
    const title = `No active ${personType}s`;
    if (!canEdit) return { icon, title, hint: 'They’ll show up once an administrator adds them.' };
    return {
      icon,
      title,
      hint: 'Import them from your scheduling system, or add one with the plus button.',
      action: {
        label: `Import ${personType}s`,
        icon: 'tray-arrow-up',
        onPress: () => router.push(`/imports/${personType}s`),
      },
    };
  }

  return (
    <ScreenLayout
      permission="directory.read"
      title="Directory"
      subtitle={
        roster &&
        (roster.lastSyncedAt ? describeSyncTime(roster.lastSyncedAt, today) : 'Not synced yet')
      }
      headerActions={
        canEdit && (
          <RoundButton
            icon="plus"
            variant="primary"
            label={`Add ${personType}`}
            requiresConnection
            onPress={() =>
              personType === 'client' ? setIsAddingClient(true) : router.push('/employees/new')
            }
          />
        )
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={summaryQuery.refetch}
        renderRow={(person) => <PersonRow person={person} />}
        emptyState={getEmptyState()}
        scrollKey={`${personType} ${status} ${search}`}
        hasFixedHeader
        header={
          <>
            <SegmentedTabs
              options={TABS}
              value={personType}
              onChange={(tab) => router.setParams({ tab })}
            />
            {roster?.isStale && (
              <NoticeBanner
                hue={STATUS_HUES.pending}
                icon="sync-alert"
                message="This list hasn’t synced in a while and may be out of date."
                action={canEdit ? REVIEW_SYNC_ACTION : undefined}
              />
            )}
            <SearchField
              placeholder={`Search ${personType}s`}
              initialText={search}
              onSearch={setSearch}
            />
            {!search && (
              <FilterChips<typeof status>
                options={[
                  { value: 'active', label: 'Active', count: roster?.activeCount },
                  { value: 'inactive', label: inactiveLabel, count: roster?.inactiveCount },
                ]}
                value={status}
                onChange={setStatus}
              />
            )}
          </>
        }
      />
      {isAddingClient && <ClientFormSheet onDismiss={() => setIsAddingClient(false)} />}
    </ScreenLayout>
  );
}
