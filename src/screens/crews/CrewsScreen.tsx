import { useNavigation } from '@react-navigation/native';

import { CrewCard } from '@/components/crews/CrewCard';
import { useMyCrews } from '@/hooks/apis/crews/useMyCrews';
import { EmptyState, ListCard, ListRow, PagedList, Screen } from '@/shared/components';

export function CrewsScreen() {
  const navigation = useNavigation();
  const crewsQuery = useMyCrews();
  const hasCrews = Boolean(crewsQuery.data?.pages[0]?.items.length);
  const createAction = { label: 'Create a crew', onPress: () => navigation.navigate('CreateCrew') };
  const joinAction = { label: 'Join with a code', onPress: () => navigation.navigate('JoinCrew') };

  return (
    <Screen header="large" title="Crews" scroll={false}>
      <PagedList
        query={crewsQuery}
        getKey={(crew) => crew.id}
        isStandalone={() => true}
        renderItem={(crew) => <CrewCard crew={crew} />}
        empty={
          <EmptyState
            title="No crews yet"
            message="Queue up with your regulars, track who wins and keep the rivalry going."
            action={createAction}
            secondaryAction={joinAction}
          />
        }
        footer={
          hasCrews && (
            <ListCard>
              <ListRow
                icon="account-multiple-plus-outline"
                title={createAction.label}
                subtitle="Start a win table with your regulars"
                onPress={createAction.onPress}
              />
              <ListRow
                icon="ticket-confirmation-outline"
                title={joinAction.label}
                subtitle="Enter the code a friend sent you"
                onPress={joinAction.onPress}
              />
            </ListCard>
          )
        }
      />
    </Screen>
  );
}
