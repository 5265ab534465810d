import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Crew } from '@/api/generated/api.schemas';
import { invalidateServerQueries } from '@/api/queryClient';
import { CrewLoader } from '@/components/crews/CrewLoader';
import { InviteCard } from '@/components/crews/InviteCard';
import { InviteCodeButton } from '@/components/crews/InviteCodeButton';
import { PERIOD_LABELS, PeriodHeader } from '@/components/crews/PeriodHeader';
import { RecentMatches } from '@/components/crews/RecentMatches';
import { Rivalries } from '@/components/crews/Rivalries';
import { WinTable } from '@/components/crews/WinTable';
import { CrewQueueCard } from '@/components/queue/CrewQueueCard';
import { type StandingsPeriod, useCrew } from '@/hooks/apis/crews/useCrew';
import type { ScreenProps } from '@/navigation/types';
import { ActionBar, ListCard, ListRow, QueryView, Screen } from '@/shared/components';
import { formatCount } from '@/shared/helpers/text';

const RIVALRY_TITLES = { allTime: 'Your rivalries', thisMonth: 'Your rivalries this month' };

export function CrewRoomScreen({ route }: ScreenProps<'CrewRoom'>) {
  return (
    <CrewLoader crewId={route.params.crewId} title="Crew">
      {(crew) => <CrewRoom crew={crew} />}
    </CrewLoader>
  );
}

function CrewRoom({ crew }: { crew: Crew }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [period, setPeriod] = useState<StandingsPeriod>('allTime');
  const periodQuery = useCrew(crew.id, period);
  const params = { crewId: crew.id };
  const isAlone = crew.members.length === 1;

  return (
    <Screen
      title={crew.name}
      subtitle={formatCount(crew.members.length, 'member')}
      trailing={<InviteCodeButton crew={crew} />}
      query={periodQuery}
      onRefresh={() => invalidateServerQueries(queryClient)}
      footer={
        <ActionBar
          disabledReason={isAlone && 'Invite someone to play against first.'}
          action={{
            label: 'Record a match',
            icon: 'plus',
            requiresNetwork: true,
            onPress: () => navigation.navigate('RecordMatch', params),
          }}
        />
      }
    >
      {isAlone ? (
        <InviteCard crew={crew} />
      ) : (
        <CrewQueueCard crewId={crew.id} memberIds={crew.members.map(({ id }) => id)} />
      )}
      <PeriodHeader title="Win table" period={period} onChange={setPeriod} />
      <QueryView compact skeleton="list" query={periodQuery}>
        {(data) => <WinTable crew={data} periodLabel={PERIOD_LABELS[period]} />}
      </QueryView>
      <RecentMatches crew={crew} />
      {periodQuery.data && <Rivalries crew={periodQuery.data} title={RIVALRY_TITLES[period]} />}
      <ListCard>
        <ListRow
          icon="account-group-outline"
          title="Members and settings"
          onPress={() => navigation.navigate('CrewMembers', params)}
        />
      </ListCard>
    </Screen>
  );
}
