import { getMinuteOfDay } from '@hearthline/contracts/calendar';
import type { Home } from '@hearthline/contracts/home/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { RoundButton } from '../../components/shared/RoundButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { useAccount, useAgencyNow } from '../../context/account';
import { useHome } from '../../hooks/home';
import { AttentionList } from './AttentionList';
import { ClinicalCard } from './ClinicalCard';
import { ModuleTiles } from './ModuleTiles';
import { SetupCard } from './SetupCard';
import { TodayCard, TodayCardSkeleton } from './TodayCard';

function getGreeting(now: string): string {
  const hour = getMinuteOfDay(now) / 60;
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

function LeadCard({ home }: { home: Home }): ReactNode {
  if (home.setupProgress?.hasShifts === false) return <SetupCard progress={home.setupProgress} />;
  if (home.shiftCount !== undefined) return <TodayCard home={home} />;
  return home.highAlertCount !== undefined && <ClinicalCard home={home} />;
}

export function HomeScreen(): ReactNode {
  const { user, agency } = useAccount();
  const now = useAgencyNow();
  const query = useHome();
  const unreadCount = query.data?.unreadNotificationCount;
  return (
    <ScreenLayout
      title={`${getGreeting(now)}, ${user.displayName.split(' ')[0]}`}
      subtitle={agency.name}
      headerActions={
        <RoundButton
          icon="bell-outline"
          label={unreadCount ? `Notifications, ${unreadCount} unread` : 'Notifications'}
          hasDot={Boolean(unreadCount)}
          onPress={() => router.push('/notifications')}
        />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <TodayCardSkeleton />
              <SkeletonRows rowCount={4} />
            </>
          }
        >
          {(home) => (
            <>
              <LeadCard home={home} />
              <ModuleTiles home={home} />
              <AttentionList items={home.attentionItems} />
            </>
          )}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
