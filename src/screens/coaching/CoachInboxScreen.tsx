import { needsAction } from '@/components/coaching/RequestActions';
import { RequestCard } from '@/components/coaching/RequestCard';
import { RequestRow } from '@/components/coaching/RequestRow';
import { useMe } from '@/hooks/apis/account/useMe';
import { useCoachInbox } from '@/hooks/apis/coaching/useCoachInbox';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, ListCard, ListRow, PagedList, Screen, Tag } from '@/shared/components';
import { formatClubDay } from '@/shared/helpers/clubTime';

export function CoachInboxScreen({ navigation }: ScreenProps<'CoachInbox'>) {
  const profiles = useMe().data?.coachProfiles ?? [];
  const isPublished = profiles.some(({ published }) => published);

  const profileRows = profiles.map(({ id, clubName, published }) => (
    <ListRow
      key={id}
      icon="card-account-details-outline"
      title="Your coach profile"
      subtitle={clubName}
      trailing={
        <Tag tone={published ? 'success' : 'warning'} label={published ? 'Published' : 'Hidden'} />
      }
      onPress={() => navigation.navigate('CoachProfile', { coachId: id })}
    />
  ));

  return (
    <Screen title="Coach inbox" scroll={false}>
      <PagedList
        query={useCoachInbox()}
        header={profileRows.length > 0 && <ListCard>{profileRows}</ListCard>}
        getKey={({ id }) => id}
        getSectionLabel={({ start }) => formatClubDay(start)}
        isStandalone={needsAction}
        renderItem={(request) =>
          needsAction(request) ? (
            <RequestCard request={request} />
          ) : (
            <RequestRow request={request} />
          )
        }
        empty={
          <EmptyState
            title="No requests yet"
            message={
              isPublished
                ? 'New requests and your upcoming lessons show up here.'
                : 'Publish your profile so that players can find you.'
            }
          />
        }
      />
    </Screen>
  );
}
