import { useState } from 'react';

import { useClub } from '@/hooks/apis/clubs/useClub';
import type { SessionFilter } from '@/hooks/apis/sessions/sessionFilter';
import { useClubSessions } from '@/hooks/apis/sessions/useClubSessions';
import type { ScreenProps } from '@/navigation/types';
import { Screen } from '@/shared/components';
import { FilteredSessionList } from '@/shared/sessions/FilteredSessionList';
import { SessionFilters } from '@/shared/sessions/SessionFilters';

export function SessionListScreen({ navigation, route }: ScreenProps<'SessionList'>) {
  const { clubId } = route.params;
  const club = useClub(clubId).data;
  const [filter, setFilter] = useState<SessionFilter>({});
  const openPlayTab = () =>
    navigation.navigate('Tabs', { screen: 'Play', params: { view: 'sessions' } }, { pop: true });

  return (
    <Screen title="Sessions" subtitle={club?.name} scroll={false}>
      <FilteredSessionList
        hideClub
        query={useClubSessions(clubId, filter)}
        filter={filter}
        onClearFilter={() => setFilter({})}
        header={club && <SessionFilters today={club.today} filter={filter} onChange={setFilter} />}
        emptyMessage="This club hasn't posted any open play yet."
        emptyAction={{ label: 'Find open play nearby', onPress: openPlayTab }}
      />
    </Screen>
  );
}
