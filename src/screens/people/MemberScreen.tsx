import { useNavigation } from '@react-navigation/native';

import type { Club } from '@/api/generated/api.schemas';
import { MemberPointsCard } from '@/components/people/MemberPointsCard';
import { MemberRoles } from '@/components/people/MemberRoles';
import { MemberSummary } from '@/components/people/MemberSummary';
import { useMember } from '@/hooks/apis/members/useMember';
import type { ScreenProps } from '@/navigation/types';
import { ListCard, ListRow, Screen, ScreenLoader, SectionHeader } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { getMemberName } from '@/shared/helpers/playerName';

const TITLE = 'Member';

export function MemberScreen({ route: { params } }: ScreenProps<'ConsoleMember'>) {
  return (
    <StaffClubLoader clubId={params.clubId} title={TITLE}>
      {(club) => <MemberContent club={club} userId={params.userId} />}
    </StaffClubLoader>
  );
}

function MemberContent({ club, userId }: { club: Club; userId: string }) {
  const navigation = useNavigation();
  const query = useMember(club.id, userId);
  const params = { clubId: club.id, userId };

  return (
    <ScreenLoader query={query} title={TITLE} subtitle={club.name}>
      {(member) => (
        <Screen title={getMemberName(member)} subtitle={club.name} query={query}>
          <MemberSummary club={club} member={member} />
          {member.rewardBalance !== null && (
            <MemberPointsCard {...params} balance={member.rewardBalance} />
          )}
          <ListCard>
            <ListRow
              icon="history"
              title="History"
              subtitle="Bookings, sessions and lessons"
              onPress={() => navigation.navigate('ConsoleMemberHistory', params)}
            />
            {member.rewardBalance !== null && (
              <ListRow
                icon="star-four-points"
                title="Points history"
                subtitle="Earned, used and adjusted"
                onPress={() => navigation.navigate('ConsoleMemberPoints', params)}
              />
            )}
          </ListCard>
          <SectionHeader title="Roles and access" />
          <MemberRoles club={club} member={member} />
        </Screen>
      )}
    </ScreenLoader>
  );
}
