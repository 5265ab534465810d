import { useNavigation } from '@react-navigation/native';

import type { Club } from '@/api/generated/api.schemas';
import { useClubFreeTimes } from '@/hooks/apis/booking/useClubFreeTimes';
import { ListCard, ListRow } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';

import { formatLowestRate, formatNextFreeTime } from './clubText';

function describeSessions({ weekSessionCount }: Club): string {
  return weekSessionCount === 0
    ? 'No open play this week'
    : `${formatCount(weekSessionCount, 'open-play session')} this week`;
}

function describeCoaches({ coachCount, lowestCoachRate, currency }: Club): string {
  if (lowestCoachRate === null) return 'No coaches yet';
  return joinDetails(
    formatCount(coachCount, 'coach', 'coaches'),
    formatLowestRate(lowestCoachRate, currency),
  );
}

/** One row for each feature that the club has switched on. */
export function ClubLinks({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { id: clubId, features } = club;
  if (!features.booking && !features.openPlay && !features.coaching) return null;

  return (
    <ListCard>
      {features.booking && <CourtsRow club={club} />}
      {features.openPlay && (
        <ListRow
          icon="account-multiple"
          title="Sessions"
          subtitle={describeSessions(club)}
          onPress={() => navigation.navigate('SessionList', { clubId })}
        />
      )}
      {features.coaching && (
        <ListRow
          icon="whistle"
          title="Coaches"
          subtitle={describeCoaches(club)}
          onPress={() => navigation.navigate('CoachList', { clubId })}
        />
      )}
    </ListCard>
  );
}

function CourtsRow({ club }: { club: Club }) {
  const navigation = useNavigation();
  const nextOffer = useClubFreeTimes(club.id).data?.[0];
  return (
    <ListRow
      icon="calendar-clock"
      title="Courts"
      subtitle={joinDetails(
        nextOffer ? formatNextFreeTime(nextOffer.start) : 'Pick a time',
        formatLowestRate(club.lowestHourlyPrice, club.currency),
      )}
      onPress={() => navigation.navigate('CourtAvailability', { clubId: club.id })}
    />
  );
}
