import { useNavigation } from '@react-navigation/native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { Avatar, Caption, DateTile, ListRow, Tag } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { getPlayerName } from '@/shared/helpers/playerName';

import { getOtherParty, getStatusTag } from './requestText';

export function RequestRow({ request, flush }: { request: CoachRequest; flush?: boolean }) {
  const navigation = useNavigation();
  const { id, start, end } = request;
  const name = getPlayerName(getOtherParty(request));
  // The coach's inbox is grouped by day, so its rows need no date.
  const leading =
    request.myParty === 'coach' ? (
      <Avatar name={name} size={44} />
    ) : (
      <DateTile date={start} caption="month" />
    );

  return (
    <ListRow
      flush={flush}
      leading={leading}
      title={name}
      subtitle={formatClubTimeRange(start, end)}
      trailing={<Tag {...getStatusTag(request)} />}
      onPress={() => navigation.navigate('CoachRequestDetail', { requestId: id })}
    >
      <Caption numberOfLines={1}>{request.clubName}</Caption>
    </ListRow>
  );
}
