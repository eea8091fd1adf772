import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { userRoutes } from '@hearthline/contracts/users/routes';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FieldFrame, ValueBox } from '../../components/form/FieldFrame';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { RowGroup } from '../../components/shared/ContentCard';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { SearchField } from '../../components/shared/SearchField';
import { ShowMoreButton } from '../../components/shared/ShowMoreButton';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { Column } from '../../design-system/layout';
import { Touchable } from '../../design-system/Touchable';
import { useApiList, useApiQuery } from '../../hooks/api';

const PAGE_SIZE = 20;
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
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = useApiList(
    userRoutes.listUsers,
    { query: { search, limit: PAGE_SIZE } },
    { keepsPreviousData: true },
  );
  return (
    <BottomSheet title={LABEL} onDismiss={onDismiss}>
      <SearchField placeholder="Search by name or email" onSearch={setSearch} />
      <Column style={{ minHeight: height }}>
        <QueryBoundary query={query} skeleton={<SkeletonRows />}>
          {(users) => (
            <RowGroup>
              <RecordRow
                leading={<TintedIcon name="account-group-outline" />}
                title={NO_USER_LABEL}
                subtitle={users.length === 0 ? `No one matches “${search}”` : undefined}
                onPress={() => onSelect(undefined)}
              />
              {users.map((user) => (
                <RecordRow
                  key={user.id}
                  leading={<InitialsAvatar name={user.displayName} />}
                  title={user.displayName}
                  subtitle={ROLE_LABELS[user.role]}
                  onPress={() => onSelect(user.id)}
                />
              ))}
              {query.hasNextPage && <ShowMoreButton query={query} />}
            </RowGroup>
          )}
        </QueryBoundary>
      </Column>
    </BottomSheet>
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
      <Touchable label={`${LABEL}: ${text}`} onPress={() => setIsSheetOpen(true)}>
        <ValueBox
          text={text}
          placeholder={NO_USER_LABEL}
          icon="account-search-outline"
          hasError={false}
        />
      </Touchable>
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
