import { useNavigation } from '@react-navigation/native';

import type { SessionDetail } from '@/api/generated/api.schemas';
import { ListCard, ListRow } from '@/shared/components';
import { formatClubDateTimeRange } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { formatSkillRange } from '@/shared/helpers/skill';
import { joinDetails } from '@/shared/helpers/text';

import { formatCourts } from './sessionText';

export function SessionFacts({ session }: { session: SessionDetail }) {
  const navigation = useNavigation();
  const { price, currency, clubId } = session;
  return (
    <ListCard>
      <ListRow
        icon="clock-outline"
        title={formatClubDateTimeRange(session.start, session.end)}
        subtitle={joinDetails(
          session.format,
          formatCourts(session.courts),
          session.repeatsWeekly && 'Weekly',
        )}
      />
      <ListRow
        icon="signal-cellular-2"
        title={formatSkillRange(session.skillMin, session.skillMax)}
        subtitle={price === 0 ? 'Free to play' : `${formatMoney(price, currency)} a player`}
      />
      <ListRow
        icon="map-marker-outline"
        title={session.clubName}
        subtitle={session.clubAddress}
        onPress={() => navigation.navigate('ClubDetail', { clubId })}
      />
    </ListCard>
  );
}
