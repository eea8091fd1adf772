import { userRoutes } from '@hearthline/contracts/users/routes';
import type { User, UserDetail } from '@hearthline/contracts/users/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ContentCard } from '../../components/shared/ContentCard';
import { ProfileHeader } from '../../components/shared/ProfileHeader';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonCard, SkeletonRows } from '../../components/shared/Skeleton';
import { StatusTag } from '../../components/shared/StatusTag';
import { useAccount, useAgencyNow } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiQuery } from '../../hooks/api';
import { ActivationButton } from './ActivationButton';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import { EditUserSheet } from './EditUserSheet';
import { InvitationCard } from './InvitationCard';
import { PasswordResetCard } from './PasswordResetCard';
import { getUserTag, USER_STATUS_LABELS } from './user-labels';
import { UserAccessRows } from './UserAccessRows';

function ProfileCard({ user }: { user: User }): ReactNode {
  const tag = getUserTag(user, useAgencyNow()) ?? {
    label: USER_STATUS_LABELS.active,
    hue: STATUS_HUES.valid,
  };
  return (
    <ContentCard>
      <ProfileHeader name={user.displayName} hue={user.status === 'active' ? 'indigo' : 'slate'}>
        <Row gap="xs" justify="space-between" wrap>
          <AppText variant="title">{user.displayName}</AppText>
          <StatusTag {...tag} />
        </Row>
        <AppText variant="label" color="secondary" selectable>
          {user.email}
        </AppText>
      </ProfileHeader>
    </ContentCard>
  );
}

export function UserDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isCurrentUser = useAccount().user.id === id;
  const query = useApiQuery(userRoutes.getUser, { params: { id } });
  const [openSheet, setOpenSheet] = useState<'role' | 'edit'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function renderUser(user: UserDetail): ReactNode {
    if (user.status === 'revoked') return <ProfileCard user={user} />;
    const resetCard = user.status === 'active' && !isCurrentUser && (
      <PasswordResetCard user={user} />
    );
    const isResetRequested = user.passwordResetRequestedAt !== null;
    return (
      <>
        <ProfileCard user={user} />
        {user.status === 'invited' && <InvitationCard user={user} />}
        {isResetRequested && resetCard}
        <UserAccessRows
          user={user}
          onChangeRole={() => setOpenSheet('role')}
          onEdit={() => setOpenSheet('edit')}
        />
        {!isResetRequested && resetCard}
        {user.status !== 'invited' && !isCurrentUser && <ActivationButton user={user} />}
        {openSheet === 'role' && <ChangeRoleSheet user={user} onDismiss={closeSheet} />}
        {openSheet === 'edit' && <EditUserSheet user={user} onDismiss={closeSheet} />}
      </>
    );
  }

  return (
    <ScreenLayout
      title="User"
      permission="users.manage"
      headerActions={
        query.data &&
        query.data.status !== 'revoked' && (
          <RoundButton
            icon="pencil-outline"
            label="Edit user"
            requiresConnection
            onPress={() => setOpenSheet('edit')}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonRows rowCount={1} />
              <SkeletonRows rowCount={3} />
              <SkeletonCard />
            </>
          }
        >
          {renderUser}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
