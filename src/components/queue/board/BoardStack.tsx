import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { formatCallNames, getCallName } from '../playerNames';
import { getEntryKey, listOnDeckEntries, listPlayers, listWaitingEntries } from '../queueSelectors';
import { formatWait } from '../queueText';
import { BoardText } from './BoardText';
import { selectPage } from './selectPage';

const ROWS_PER_PAGE = 5;

/** A row has space for one name: "Maya +1". */
function formatEntryLabel(queue: Queue, { players }: QueueEntry): string {
  const name = formatCallNames(queue, players.slice(0, 1));
  return players.length > 1 ? `${name} +${players.length - 1}` : name;
}

export function BoardStack({
  queue,
  now,
  sizeUnit,
}: {
  queue: Queue;
  now: number;
  sizeUnit: number;
}) {
  const { colors } = useAppTheme();
  const onDeckPlayers = listPlayers(listOnDeckEntries(queue));
  const waiting = listWaitingEntries(queue);
  const frame = { borderColor: colors.accent, borderRadius: sizeUnit * 2.5, padding: sizeUnit * 2 };
  return (
    <View style={[styles.column, { gap: sizeUnit }]}>
      <View accessible style={[styles.deck, frame]}>
        <BoardText size={sizeUnit * 4} color="accent">
          UP NEXT
        </BoardText>
        {onDeckPlayers.map((player) => (
          <BoardText key={player.id} size={sizeUnit * 7.4}>
            {getCallName(queue, player, onDeckPlayers)}
          </BoardText>
        ))}
        {onDeckPlayers.length === 0 && (
          <BoardText size={sizeUnit * 4} color="onInverseSecondary">
            {queue.status === 'live' ? 'Waiting for a four' : 'Starting soon'}
          </BoardText>
        )}
      </View>
      {selectPage(waiting, ROWS_PER_PAGE, now).map((entry) => (
        <Animated.View
          key={getEntryKey(entry)}
          layout={LinearTransition}
          style={[styles.row, { gap: sizeUnit * 2 }]}
        >
          <View style={styles.name}>
            <BoardText
              size={sizeUnit * 5}
            >{`${entry.position}  ${formatEntryLabel(queue, entry)}`}</BoardText>
          </View>
          <BoardText size={sizeUnit * 3} color="onInverseSecondary">
            {entry.isOnBreak ? 'Break' : (formatWait(entry, now) ?? '')}
          </BoardText>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, overflow: 'hidden' },
  deck: { borderWidth: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
