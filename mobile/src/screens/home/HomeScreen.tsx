import { getMinuteOfDay } from '@hearthline/contracts/calendar';
import type { Home } from '@hearthline/contracts/home/schemas';
import type { ReactNode } from 'react';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { useAccount, useAgencyNow } from '../../context/account';
import { useHome } from '../../hooks/home';
import { AttentionList } from './AttentionList';
import { SetupCard } from './SetupCard';
import { TodayCard, TodayCardSkeleton } from './TodayCard';

function getGreeting(now: string): string {
  const hour = getMinuteOfDay(now) / 60;
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

function HomeContent({ home }: { home: Home }): ReactNode {
  if (home.setupProgress?.hasShifts === false) return <SetupCard progress={home.setupProgress} />;
  return (
    <>
      {home.shiftCount !== undefined && <TodayCard home={home} />}
      <AttentionList items={home.attentionItems} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { user, agency } = useAccount();
  const now = useAgencyNow();
  const query = useHome();
  return (
    <ScreenLayout
      title={`${getGreeting(now)}, ${user.displayName.split(' ')[0]}`}
      subtitle={agency.name}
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
          {(home) => <HomeContent home={home} />}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
