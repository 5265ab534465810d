import { useNavigation } from '@react-navigation/native';

import type { ClubSummary } from '@/api/generated/api.schemas';
import { ClubImage, ListRow } from '@/shared/components';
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
  const details = joinDetails(
    formatClubDistance(club) ?? club.city,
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
