import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import { BACKGROUND_TIMEOUT_MINUTES } from '@hearthline/contracts/auth/account-schemas';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { ProfileHeader } from '../../components/shared/ProfileHeader';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RecordRow } from '../../components/shared/RecordRow';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { Section } from '../../components/shared/Section';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useAccount } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Column } from '../../design-system/layout';
import { useApiQuery } from '../../hooks/api';
import { useSignOut } from '../../hooks/sign-out';
import { PushPermissionRow } from '../notifications/PushPermissionRow';
import { DeviceRow } from './DeviceRow';
import { QuickSignInRow } from './QuickSignInRow';

function ProfileCard(): ReactNode {
  const { user, agency } = useAccount();
  return (
    <ContentCard>
      <ProfileHeader name={user.displayName}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="label" color="secondary">
          {user.email}
        </AppText>
        <AppText variant="label" color="secondary">
          {ROLE_LABELS[user.role]} · {agency.name}
        </AppText>
      </ProfileHeader>
    </ContentCard>
  );
}

export function AccountScreen(): ReactNode {
  const signOut = useSignOut();
  const deviceQuery = useApiQuery(accountRoutes.listDevices, {});
  return (
    <ScreenLayout title="My Account">
      <ScreenScroll onRefresh={deviceQuery.refetch}>
        <ProfileCard />
        <Section title="Sign-in and alerts">
          <RowGroup>
            <RecordRow
              leading={<TintedIcon name="lock-outline" />}
              title="Change password"
              onPress={() => router.push('/change-password')}
            />
            <QuickSignInRow />
            <PushPermissionRow />
          </RowGroup>
        </Section>
        <Section title="Your phones">
          <QueryBoundary isCompact query={deviceQuery} skeleton={<SkeletonRows rowCount={2} />}>
            {({ items }) => (
              <RowGroup>
                {items.map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
              </RowGroup>
            )}
          </QueryBoundary>
          <AppText variant="label" color="secondary">
            Hearthline locks after {BACKGROUND_TIMEOUT_MINUTES} minutes in the background. If you
            lose a phone, sign it out here.
          </AppText>
        </Section>
        <Column grow />
        <ActionButton
          label="Sign out of this phone"
          icon="logout"
          variant="tonal"
          onPress={signOut}
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}
