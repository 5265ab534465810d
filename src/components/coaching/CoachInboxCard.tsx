import { useNavigation } from '@react-navigation/native';

import { useMe } from '@/hooks/apis/account/useMe';
import { ListCard, ListRow, Tag } from '@/shared/components';
import { formatCount } from '@/shared/helpers/text';

/** Home's link to the inbox. It renders nothing for a user who is not a coach. */
export function CoachInboxCard() {
  const navigation = useNavigation();
  const { data: me } = useMe();
  if (!me?.isCoach) return null;

  const pendingCount = me.pendingCoachRequestCount;
  const isPublished = me.coachProfiles.some(({ published }) => published);
  const noRequestsText = isPublished
    ? 'No requests waiting'
    : 'Publish your profile to take requests';
  return (
    <ListCard>
      <ListRow
        icon="whistle"
        title="Coach inbox"
        subtitle={
          pendingCount > 0 ? `${formatCount(pendingCount, 'request')} to answer` : noRequestsText
        }
        trailing={
          pendingCount > 0 ? <Tag tone="warning" label={`${pendingCount} new`} /> : undefined
        }
        onPress={() => navigation.navigate('CoachInbox')}
      />
    </ListCard>
  );
}
