import { useMember } from '@/hooks/apis/members/useMember';
import { useMemberRewardEntries } from '@/hooks/apis/members/useMemberRewardEntries';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, PagedList, Screen } from '@/shared/components';
import { getMemberName } from '@/shared/helpers/playerName';
import { RewardEntryRow } from '@/shared/rewards/RewardEntryRow';

export function MemberPointsScreen({ route }: ScreenProps<'ConsoleMemberPoints'>) {
  const { clubId, userId } = route.params;
  const member = useMember(clubId, userId).data;

  return (
    <Screen title="Points history" subtitle={member && getMemberName(member)} scroll={false}>
      <PagedList
        query={useMemberRewardEntries(clubId, userId)}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <RewardEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="star-four-points"
            title="No points yet"
            message="Members earn points when they pay."
          />
        }
      />
    </Screen>
  );
}
