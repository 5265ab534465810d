import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Queue, QueueCourt } from '@/api/generated/api.schemas';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { getCallName } from '../playerNames';
import { listCourtPlayers } from '../queueSelectors';
import { formatElapsed } from '../queueText';
import { BoardText } from './BoardText';
import { isCourtCalled, selectCourts } from './selectCourts';

type BoardProps = { queue: Queue; now: number; sizeUnit: number };

function BoardCourt({ queue, court, now, sizeUnit }: BoardProps & { court: QueueCourt }) {
  const { colors } = useAppTheme();
  const players = listCourtPlayers(queue, court.id);
  const startedAt = court.gameStartedAt;
  const isCalled = isCourtCalled(court, now);
  const color = isCalled ? 'onAccent' : 'onCourt';
  const frame = {
    backgroundColor: colors[isCalled ? 'accent' : 'court'],
    borderRadius: sizeUnit * 2.5,
    paddingHorizontal: sizeUnit * 2,
  };
  return (
    <View accessible style={[styles.court, frame]}>
      <View
        style={[
          styles.label,
          { width: sizeUnit * 24, borderColor: colors[color], marginRight: sizeUnit * 2 },
        ]}
      >
        <BoardText size={sizeUnit * 5.6} color={color}>
          {court.label}
        </BoardText>
        <BoardText size={sizeUnit * 4} color={color}>
          {startedAt === null ? 'Free' : isCalled ? 'Go now' : formatElapsed(startedAt, now)}
        </BoardText>
      </View>
      <View style={styles.players}>
        {players.map((player) => (
          <Animated.View key={player.id} entering={FadeIn} style={styles.player}>
            <BoardText size={sizeUnit * 7.4} color={color}>
              {getCallName(queue, player, players)}
            </BoardText>
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

export function BoardCourts(props: BoardProps) {
  const { queue, now, sizeUnit } = props;
  return (
    <View style={[styles.column, { gap: sizeUnit }]}>
      {selectCourts(queue.courts, now).map((court) => (
        <BoardCourt key={court.id} court={court} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 2.4 },
  court: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  label: { borderRightWidth: 2 },
  players: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  player: { width: '50%', flexDirection: 'row' },
});
