import { useQueryClient } from '@tanstack/react-query';

import { invalidateServerQueries } from '@/api/queryClient';
import { ProfileButton } from '@/components/account/ProfileButton';
import { getGreeting } from '@/components/clubs/clubText';
import { MyClubsSection } from '@/components/clubs/MyClubsSection';
import { NearbyClubsSection } from '@/components/clubs/NearbyClubsSection';
import { CoachInboxCard } from '@/components/coaching/CoachInboxCard';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { ActiveQueueCard } from '@/components/queue/ActiveQueueCard';
import { useMe } from '@/hooks/apis/account/useMe';
import { useMyClubs } from '@/hooks/apis/clubs/useMyClubs';
import { Screen } from '@/shared/components';
import { getFirstName } from '@/shared/helpers/text';
import { useNow } from '@/shared/hooks/useNow';
import { UpcomingSessions } from '@/shared/sessions/UpcomingSessions';

const GREETING_INTERVAL_MS = 10 * 60_000;

export function HomeScreen() {
  const queryClient = useQueryClient();
  const { data: me } = useMe();
  const myClubs = useMyClubs();
  const now = useNow(GREETING_INTERVAL_MS);

  // The club search reads the position, so the position is refreshed first.
  const refetchQueries = async () => {
    await queryClient.refetchQueries({ queryKey: ['position'] });
    await invalidateServerQueries(queryClient);
  };

  return (
    <Screen
      header="large"
      subtitle={getGreeting(new Date(now).getHours())}
      title={getFirstName(me?.displayName ?? 'Welcome')}
      query={myClubs}
      onRefresh={refetchQueries}
      trailing={
        <>
          <NotificationsButton />
          <ProfileButton />
        </>
      }
    >
      <ActiveQueueCard />
      <CoachInboxCard />
      <MyClubsSection />
      <UpcomingSessions />
      <NearbyClubsSection />
    </Screen>
  );
}
