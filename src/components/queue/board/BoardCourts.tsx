import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Queue, QueueCourt } from '@/api/generated/api.schemas';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { listCourtPlayers } from '../queueSelectors';
import { formatElapsed, getCallName } from '../queueText';
import { BoardText } from './BoardText';
import { selectPage } from './selectPage';

const COURTS_PER_PAGE = 4;
/** How long a court stays highlighted after its players are called. */
const CALL_DURATION_MS = 60_000;

type BoardProps = { queue: Queue; now: number; unit: number };

function BoardCourt({ queue, court, now, unit }: BoardProps & { court: QueueCourt }) {
  const { colors } = useAppTheme();
  const players = listCourtPlayers(queue, court.id);
  const startedAt = court.gameStartedAt;
  const isCalled = startedAt !== null && now - Date.parse(startedAt) < CALL_DURATION_MS;
  const color = isCalled ? 'onAccent' : 'onCourt';
  const frame = {
    backgroundColor: colors[isCalled ? 'accent' : 'court'],
    borderRadius: unit * 2.5,
    padding: unit * 2,
  };
  return (
    <View accessible style={[styles.court, frame]}>
      <View style={[styles.header, { gap: unit, borderColor: colors[color], paddingBottom: unit }]}>
        <BoardText size={unit * 6} color={color}>
          {court.label}
        </BoardText>
        <BoardText size={unit * 4} color={color}>
          {startedAt === null ? 'Free' : isCalled ? 'Go now' : formatElapsed(startedAt, now)}
        </BoardText>
      </View>
      <View style={styles.players}>
        {players.map((player) => (
          <Animated.View key={player.id} entering={FadeIn} style={styles.player}>
            <BoardText size={unit * 5.6} color={color}>
              {getCallName(queue, player)}
            </BoardText>
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

export function BoardCourts(props: BoardProps) {
  const { queue, now, unit } = props;
  const page = selectPage(queue.courts, COURTS_PER_PAGE, now);
  const rows = [page.slice(0, 2), page.slice(2)];
  return (
    <View style={[styles.grid, { gap: unit * 2 }]}>
      {rows
        .filter((courts) => courts.length > 0)
        .map((courts, index) => (
          <View key={index} style={[styles.row, { gap: unit * 2 }]}>
            {courts.map((court) => (
              <BoardCourt key={court.id} court={court} {...props} />
            ))}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 2 },
  row: { flex: 1, flexDirection: 'row' },
  court: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 2,
  },
  players: { flex: 1, justifyContent: 'space-evenly' },
  player: { flexDirection: 'row' },
});
