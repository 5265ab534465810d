import { format } from 'date-fns';

import type { Crew } from '@/api/generated/api.schemas';
import { CrewLoader } from '@/components/crews/CrewLoader';
import { MatchRow } from '@/components/crews/MatchRow';
import { usePlayerNames } from '@/components/crews/playerNames';
import { NO_MATCHES_TEXT } from '@/components/crews/RecentMatches';
import { useCrewResults } from '@/hooks/apis/crews/useCrewResults';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, PagedList, Screen } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';

const TITLE = 'Matches';

export function CrewMatchesScreen({ route }: ScreenProps<'CrewMatches'>) {
  return (
    <CrewLoader crewId={route.params.crewId} title={TITLE}>
      {(crew) => <CrewMatches crew={crew} />}
    </CrewLoader>
  );
}

function CrewMatches({ crew }: { crew: Crew }) {
  const names = usePlayerNames(crew);
  const subtitle = joinDetails(crew.name, formatCount(crew.matchCount, 'match', 'matches'));
  return (
    <Screen title={TITLE} subtitle={subtitle} scroll={false}>
      <PagedList
        query={useCrewResults(crew.id)}
        getKey={(result) => result.id}
        getSectionLabel={(result) => format(result.playedAt, 'MMMM yyyy')}
        renderItem={(result) => <MatchRow result={result} names={names} />}
        empty={<EmptyState {...NO_MATCHES_TEXT} />}
      />
    </Screen>
  );
}
