import { useNavigation } from '@react-navigation/native';

import type { Game } from '@/api/generated/api.schemas';
import { GameRow, getGameDate } from '@/components/queue/GameRow';
import { useGames } from '@/hooks/apis/queue/useGames';
import { EmptyState, PagedList } from '@/shared/components';
import { formatDate } from '@/shared/helpers/dates';

const renderGame = (game: Game) => <GameRow game={game} />;

export function GamesScreen() {
  const navigation = useNavigation();
  const query = useGames();
  return (
    <PagedList
      query={query}
      getKey={(game) => game.id}
      getSectionLabel={(game) => formatDate(getGameDate(game), 'MMMM yyyy')}
      renderItem={renderGame}
      empty={
        <EmptyState
          title="No games yet"
          message="Join an open-play session and every game you play shows up here."
          action={{
            label: 'Find a session',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Play', params: { view: 'sessions' } }),
          }}
        />
      }
    />
  );
}
