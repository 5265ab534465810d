import { useNavigation } from '@react-navigation/native';

import type { Game } from '@/api/generated/api.schemas';
import { Caption, DateTile, ListRow, Tag } from '@/shared/components';
import { formatClubTime } from '@/shared/helpers/clubTime';
import { fromCalendarDate } from '@/shared/helpers/dates';
import { formatDuration } from '@/shared/helpers/duration';
import { formatNameList, getFirstName, joinDetails } from '@/shared/helpers/text';

import { formatPlayerNames } from './playerNames';

function formatFirstNames(names: string[]): string {
  return formatNameList(names.map(getFirstName));
}

/** An open-play game is dated at its club. A crew match has no club, so it is dated on the phone. */
export function getGameDate(game: Game): string {
  return game.openPlay?.start ?? fromCalendarDate(Date.parse(game.playedAt));
}

export function GameRow({ game }: { game: Game }) {
  const navigation = useNavigation();
  const { openPlay, crewMatch } = game;
  const leading = <DateTile date={getGameDate(game)} />;

  if (crewMatch) {
    const { crewId, ownScore, opponentScore, partnerNames, opponentNames } = crewMatch;
    const isWin = ownScore > opponentScore;
    return (
      <ListRow
        leading={leading}
        title={`${formatFirstNames(['You', ...partnerNames])} vs ${formatFirstNames(opponentNames)}`}
        subtitle={crewMatch.crewName}
        trailing={
          <Tag
            tone={isWin ? 'success' : 'neutral'}
            label={`${isWin ? 'Won' : 'Lost'} ${ownScore}–${opponentScore}`}
          />
        }
        onPress={crewMatch.isMember ? () => navigation.navigate('CrewRoom', { crewId }) : undefined}
      />
    );
  }
  if (!openPlay) return null;
  const { sessionId, coPlayers } = openPlay;
  const coPlayerNames = formatPlayerNames(coPlayers, ({ name }) => getFirstName(name));
  return (
    <ListRow
      leading={leading}
      title={coPlayers.length > 0 ? `With ${coPlayerNames}` : openPlay.sessionTitle}
      subtitle={joinDetails(formatClubTime(openPlay.start), formatDuration(openPlay.minutes))}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    >
      <Caption numberOfLines={1}>{joinDetails(openPlay.courtLabel, openPlay.clubName)}</Caption>
    </ListRow>
  );
}
