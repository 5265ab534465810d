import { useNavigation } from '@react-navigation/native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { RequestCard } from '@/components/coaching/RequestCard';
import { RequestRow } from '@/components/coaching/RequestRow';
import { useMyClubs } from '@/hooks/apis/clubs/useMyClubs';
import { usePastCoachRequests } from '@/hooks/apis/coaching/usePastCoachRequests';
import { useUpcomingCoachRequests } from '@/hooks/apis/coaching/useUpcomingCoachRequests';
import { Button, EmptyState, SelectSheet, UpcomingAndPastList } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

const renderPastRequest = (request: CoachRequest) => <RequestRow request={request} />;

export function CoachingScreen() {
  const navigation = useNavigation();
  const clubSheet = useDisclosure();
  const clubs = useMyClubs().data?.filter(({ features }) => features.coaching) ?? [];
  const openCoachList = (clubId: string) => navigation.navigate('CoachList', { clubId });

  function findCoach() {
    if (clubs.length > 1) clubSheet.open();
    else if (clubs[0]) openCoachList(clubs[0].id);
    else navigation.navigate('FindClubs');
  }

  return (
    <>
      <PlayerRequestList onFindCoach={findCoach} />
      <SelectSheet
        visible={clubSheet.isOpen}
        title="At which club?"
        options={clubs.map(({ id, name }) => ({ value: id, label: name }))}
        value={undefined}
        onSelect={openCoachList}
        onClose={clubSheet.close}
      />
    </>
  );
}

function PlayerRequestList({ onFindCoach }: { onFindCoach: () => void }) {
  const upcoming = useUpcomingCoachRequests();
  const past = usePastCoachRequests();
  const refetchQueries = () => Promise.all([upcoming.refetch(), past.refetch()]);
  const findAction = { label: 'Find a coach', onPress: onFindCoach };

  return (
    <UpcomingAndPastList
      upcoming={upcoming}
      past={past}
      renderUpcoming={(request) => <RequestCard request={request} />}
      renderPast={renderPastRequest}
      onRefresh={refetchQueries}
      empty={
        <EmptyState
          title="No lessons yet"
          message="Request a lesson and follow it here, from the coach's answer to the receipt."
          action={findAction}
        />
      }
    >
      <Button {...findAction} variant="tonal" />
    </UpcomingAndPastList>
  );
}
