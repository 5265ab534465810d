import { useNavigation } from '@react-navigation/native';

import type { Crew } from '@/api/generated/api.schemas';
import { useCrewResults } from '@/hooks/apis/crews/useCrewResults';
import { EmptyState, ListCard, QueryView, SectionHeader } from '@/shared/components';

import { MatchRow } from './MatchRow';
import { usePlayerNames } from './playerNames';

const RECENT_MATCH_COUNT = 3;

export const NO_MATCHES_TEXT = {
  title: 'No matches yet',
  message: 'Record your first one to start the win table.',
};

export function RecentMatches({ crew }: { crew: Crew }) {
  const navigation = useNavigation();
  const names = usePlayerNames(crew);
  const resultsQuery = useCrewResults(crew.id);
  const results = resultsQuery.data?.pages[0]?.items ?? [];
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('CrewMatches', { crewId: crew.id }),
  };

  return (
    <>
      <SectionHeader
        title="Recent matches"
        action={results.length > RECENT_MATCH_COUNT ? seeAllAction : undefined}
      />
      <QueryView compact skeleton="row" query={resultsQuery}>
        {() =>
          results.length === 0 ? (
            <EmptyState compact {...NO_MATCHES_TEXT} />
          ) : (
            <ListCard>
              {results.slice(0, RECENT_MATCH_COUNT).map((result) => (
                <MatchRow key={result.id} result={result} names={names} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </>
  );
}
