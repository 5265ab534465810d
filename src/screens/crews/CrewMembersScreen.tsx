import { CrewLoader } from '@/components/crews/CrewLoader';
import { InviteCard } from '@/components/crews/InviteCard';
import { LeaveCrewRow } from '@/components/crews/LeaveCrewRow';
import { MemberRow } from '@/components/crews/MemberRow';
import { ReplaceCodeRow } from '@/components/crews/ReplaceCodeRow';
import { useCrew } from '@/hooks/apis/crews/useCrew';
import { useUserId } from '@/hooks/useUserId';
import type { ScreenProps } from '@/navigation/types';
import { ListCard, ListRow, Screen, SectionLabel } from '@/shared/components';
import { formatCount } from '@/shared/helpers/text';

const TITLE = 'Members and settings';

export function CrewMembersScreen({ navigation, route }: ScreenProps<'CrewMembers'>) {
  const { crewId } = route.params;
  const crewQuery = useCrew(crewId);
  const isOwner = useUserId() === crewQuery.data?.ownerId;

  return (
    <CrewLoader crewId={crewId} title={TITLE}>
      {(crew) => (
        <Screen title={TITLE} subtitle={crew.name} query={crewQuery}>
          <InviteCard crew={crew} />
          <SectionLabel title={formatCount(crew.members.length, 'member')} />
          <ListCard>
            {crew.members.map((member) => (
              <MemberRow key={member.id} crew={crew} member={member} />
            ))}
          </ListCard>
          <SectionLabel title="Settings" />
          <ListCard>
            {isOwner && (
              <ListRow
                icon="pencil-outline"
                title="Rename crew"
                onPress={() => navigation.navigate('RenameCrew', { crewId })}
              />
            )}
            {isOwner && <ReplaceCodeRow crew={crew} />}
            <LeaveCrewRow crew={crew} />
          </ListCard>
        </Screen>
      )}
    </CrewLoader>
  );
}
