import { useNavigation } from '@react-navigation/native';

import type { ClubSummary } from '@/api/generated/api.schemas';
import { ClubImage, ListRow } from '@/shared/components';
import { MAX_LOCAL_DISTANCE_METERS } from '@/shared/helpers/distance';
import { formatCount, joinDetails } from '@/shared/helpers/text';

import { formatClubDistance, formatLowestRate } from './clubText';

type ClubRowProps = {
  club: ClubSummary;
  /** Replaces the distance, court count and price. */
  subtitle?: string;
  flush?: boolean;
};

export function ClubRow({ club, subtitle, flush }: ClubRowProps) {
  const navigation = useNavigation();
  const isLocal = club.distanceMeters !== null && club.distanceMeters <= MAX_LOCAL_DISTANCE_METERS;
  const details = joinDetails(
    !isLocal && club.city,
    formatClubDistance(club),
    formatCount(club.courtCount, 'court'),
    club.features.booking && formatLowestRate(club.lowestHourlyPrice, club.currency),
  );

  return (
    <ListRow
      flush={flush}
      leading={<ClubImage clubId={club.id} photoUrl={club.photoUrl} />}
      title={club.name}
      subtitle={subtitle ?? details}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
    />
  );
}
