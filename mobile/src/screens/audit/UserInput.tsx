import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { userRoutes } from '@hearthline/contracts/users/routes';
import { useState, type ReactNode } from 'react';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ValueButton } from '../../components/form/ValueBox';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { SearchSheet } from '../../components/shared/SearchSheet';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useApiList, useApiQuery } from '../../hooks/api';

const LABEL = 'Person';
const NO_USER_LABEL = 'Anyone';

export function useUserName(userId: string | undefined): string | undefined {
  const query = useApiQuery(
    userRoutes.getUser,
    { params: { id: userId ?? '' } },
    { enabled: Boolean(userId) },
  );
  return userId ? (query.data?.displayName ?? 'One person') : undefined;
}

interface UserPickerSheetProps {
  onSelect(userId: string | undefined): void;
  onDismiss(): void;
}

function UserPickerSheet({ onSelect, onDismiss }: UserPickerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useApiList(
    userRoutes.listUsers,
    { query: { search } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title={LABEL}
      placeholder="Name or email"
      search={search}
      onSearch={setSearch}
      query={query}
      header={
        <RowGroup>
          <RecordRow
            leading={<TintedIcon name="account-group-outline" />}
            title={NO_USER_LABEL}
            onPress={() => onSelect(undefined)}
          />
        </RowGroup>
      }
      renderRow={(user) => (
        <RecordRow
          leading={<InitialsAvatar name={user.displayName} />}
          title={user.displayName}
          subtitle={ROLE_LABELS[user.role]}
          onPress={() => onSelect(user.id)}
        />
      )}
      emptyState={{
        icon: 'account-search-outline',
        title: 'No users yet',
        hint: 'Invite your team in Users & Roles.',
      }}
      onDismiss={onDismiss}
    />
  );
}

interface UserInputProps {
  value: string | undefined;
  onChange(userId: string | undefined): void;
}

/** Chooses among all users, deactivated ones included. */
export function UserInput({ value, onChange }: UserInputProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = useUserName(value) ?? NO_USER_LABEL;
  return (
    <FieldFrame label={LABEL}>
      <ValueButton
        label={LABEL}
        text={text}
        placeholder={NO_USER_LABEL}
        icon="account-search-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <UserPickerSheet
          onDismiss={() => setIsSheetOpen(false)}
          onSelect={(userId) => {
            setIsSheetOpen(false);
            onChange(userId);
          }}
        />
      )}
    </FieldFrame>
  );
}
