import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { formatCallNames, getCallName } from '../playerNames';
import { getEntryKey, listDeck, listPlayers, listWaiting } from '../queueSelectors';
import { formatWait } from '../queueText';
import { BoardText } from './BoardText';
import { selectPage } from './selectPage';

const ROWS_PER_PAGE = 5;

/** A row has space for one name: "Maya +1". */
function formatEntryLabel(queue: Queue, { players }: QueueEntry): string {
  const name = formatCallNames(queue, players.slice(0, 1));
  return players.length > 1 ? `${name} +${players.length - 1}` : name;
}

export function BoardStack({ queue, now, unit }: { queue: Queue; now: number; unit: number }) {
  const { colors } = useAppTheme();
  const deckPlayers = listPlayers(listDeck(queue));
  const waiting = listWaiting(queue);
  const frame = { borderColor: colors.accent, borderRadius: unit * 2.5, padding: unit * 2 };
  return (
    <View style={[styles.column, { gap: unit }]}>
      <View accessible style={[styles.deck, frame]}>
        <BoardText size={unit * 4} color="accent">
          UP NEXT
        </BoardText>
        {deckPlayers.map((player) => (
          <BoardText key={player.id} size={unit * 7.4}>
            {getCallName(queue, player, deckPlayers)}
          </BoardText>
        ))}
        {deckPlayers.length === 0 && (
          <BoardText size={unit * 4} color="onInverseSecondary">
            {queue.status === 'live' ? 'Waiting for a four' : 'Starting soon'}
          </BoardText>
        )}
      </View>
      {selectPage(waiting, ROWS_PER_PAGE, now).map((entry) => (
        <Animated.View
          key={getEntryKey(entry)}
          layout={LinearTransition}
          style={[styles.row, { gap: unit * 2 }]}
        >
          <View style={styles.name}>
            <BoardText
              size={unit * 5}
            >{`${entry.position}  ${formatEntryLabel(queue, entry)}`}</BoardText>
          </View>
          <BoardText size={unit * 3} color="onInverseSecondary">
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
