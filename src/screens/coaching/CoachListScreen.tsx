import { CoachCard } from '@/components/coaching/CoachCard';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useCoaches } from '@/hooks/apis/coaching/useCoaches';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, PagedList, Screen } from '@/shared/components';

export function CoachListScreen({ navigation, route }: ScreenProps<'CoachList'>) {
  const { clubId } = route.params;
  const { data: club } = useClub(clubId);

  return (
    <Screen title="Coaches" subtitle={club?.name} scroll={false}>
      <PagedList
        query={useCoaches(clubId)}
        getKey={({ id }) => id}
        isStandalone={() => true}
        renderItem={(coach) => <CoachCard coach={coach} />}
        empty={
          <EmptyState
            title="No coaches yet"
            message="Nobody teaches here right now. Another club nearby might."
            action={{ label: 'Find a club', onPress: () => navigation.navigate('FindClubs') }}
          />
        }
      />
    </Screen>
  );
}
