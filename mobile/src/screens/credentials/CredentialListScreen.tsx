import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import {
  CREDENTIAL_GROUPS,
  credentialGroupSchema,
  type CredentialGroup,
} from '@hearthline/contracts/credentials/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FilterChips } from '../../components/shared/FilterChips';
import { RecordList } from '../../components/shared/RecordList';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { SearchField } from '../../components/shared/SearchField';
import { SearchToggle } from '../../components/shared/SearchToggle';
import { SkeletonCard } from '../../components/shared/Skeleton';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { useAccount, usePermission } from '../../context/account';
import { useApiList, useApiQuery } from '../../hooks/api';
import { CREDENTIAL_ICON, GROUP_TAGS } from './credential-labels';
import { CredentialRow } from './CredentialRow';
import { ReadinessCard } from './ReadinessCard';

const FILTER_GROUPS = CREDENTIAL_GROUPS.filter((group) => group !== 'rejected');

function openNewCredential(): void {
  router.push('/credentials/new');
}

function AddButton(): ReactNode {
  return (
    <RoundButton
      icon="plus"
      variant="primary"
      label="Add credential"
      requiresConnection
      onPress={openNewCredential}
    />
  );
}

function getAgencyEmptyState(
  status: CredentialGroup | undefined,
  search: string | undefined,
): StateMessageProps {
  if (search)
    return {
      icon: 'magnify',
      title: 'No matches',
      hint: `No employee or credential type in this list matches “${search}”.`,
    };
  if (status) {
    return {
      icon: CREDENTIAL_ICON,
      title: `No ${GROUP_TAGS[status].label.toLowerCase()} credentials`,
      hint: 'This list covers your active employees.',
      action: {
        label: 'Show all credentials',
        variant: 'tonal',
        onPress: () => router.setParams({ status: 'all' }),
      },
    };
  }
  return {
    icon: CREDENTIAL_ICON,
    title: 'No credentials yet',
    hint: 'Add licenses and certificates, and we’ll send alerts before they expire.',
    action: {
      label: 'Import credentials',
      icon: 'tray-arrow-up',
      onPress: () => router.push('/imports/credentials'),
    },
  };
}

function AgencyCredentialList(): ReactNode {
  const status = credentialGroupSchema.safeParse(useLocalSearchParams().status).data;
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  const summaryQuery = useApiQuery(credentialRoutes.getSummary, {});
  const listQuery = useApiList(
    credentialRoutes.listCredentials,
    { query: { status, search: search || undefined } },
    { keepsPreviousData: Boolean(search) },
  );
  const summary = isSearching ? undefined : summaryQuery.data;
  const groupOptions = FILTER_GROUPS.map((group) => ({
    value: group,
    label: GROUP_TAGS[group].label,
    count: summary?.counts[group],
  }));

  return (
    <ScreenLayout
      title="Credentials"
      subtitle="Most urgent first"
      headerActions={
        <>
          <SearchToggle label="Search credentials" search={search} onChange={setSearch} />
          <AddButton />
        </>
      }
    >
      <RecordList
        query={listQuery}
        onRefresh={summaryQuery.refetch}
        renderRow={(credential) => <CredentialRow credential={credential} showsEmployee />}
        emptyState={getAgencyEmptyState(status, search)}
        header={
          <>
            {isSearching && (
              <SearchField
                autoFocus
                placeholder="Employee or type"
                initialText={search}
                onSearch={setSearch}
              />
            )}
            {summaryQuery.isPending && !isSearching && <SkeletonCard />}
            {summary && <ReadinessCard summary={summary} />}
            <FilterChips<CredentialGroup | 'all'>
              options={[{ value: 'all', label: 'All' }, ...groupOptions]}
              value={status ?? 'all'}
              onChange={(value) => router.setParams({ status: value })}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}

const OWN_EMPTY_STATE: StateMessageProps = {
  icon: CREDENTIAL_ICON,
  title: 'No credentials yet',
  hint: 'Add your license or certificate, and we’ll remind you before it expires.',
  action: {
    label: 'Add credential',
    icon: 'plus',
    requiresConnection: true,
    onPress: openNewCredential,
  },
};

const UNLINKED_STATE: StateMessageProps = {
  icon: 'account-question-outline',
  hue: 'slate',
  title: 'No employee record',
  hint: 'Ask your agency’s owner to link your account to your employee record.',
};

function OwnCredentialList(): ReactNode {
  const { user } = useAccount();
  const query = useApiList(credentialRoutes.listCredentials, { query: {} });
  const isLinked = user.employeeId !== null;
  return (
    <ScreenLayout
      title="Credentials"
      subtitle={user.displayName}
      headerActions={isLinked && <AddButton />}
    >
      <RecordList
        query={query}
        renderRow={(credential) => <CredentialRow credential={credential} />}
        emptyState={isLinked ? OWN_EMPTY_STATE : UNLINKED_STATE}
      />
    </ScreenLayout>
  );
}

export function CredentialListScreen(): ReactNode {
  return usePermission('credentials.manage') ? <AgencyCredentialList /> : <OwnCredentialList />;
}
