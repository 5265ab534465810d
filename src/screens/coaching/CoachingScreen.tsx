import { useNavigation } from '@react-navigation/native';

import { RequestList } from '@/components/coaching/RequestList';
import { useMyClubs } from '@/hooks/apis/clubs/useMyClubs';
import { useMyCoachRequests } from '@/hooks/apis/coaching/useMyCoachRequests';
import { EmptyState } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';

const CLOCK_INTERVAL_MS = 60_000;

export function CoachingScreen() {
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const coachingClub = useMyClubs().data?.find(({ features }) => features.coaching);
  const findCoach = () =>
    coachingClub
      ? navigation.navigate('CoachList', { clubId: coachingClub.id })
      : navigation.navigate('FindClubs');

  return (
    <RequestList
      query={useMyCoachRequests()}
      getSectionLabel={({ end }) => (Date.parse(end) > now ? 'Upcoming' : 'Past')}
      empty={
        <EmptyState
          title="No lessons yet"
          message="Request a lesson and follow it here, from the coach's answer to the receipt."
          action={{ label: 'Find a coach', onPress: findCoach }}
        />
      }
    />
  );
}
