import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, LayoutAnimationConfig } from 'react-native-reanimated';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { Caption, HighlightCard, Row, Stack, Tag, Text } from '@/shared/components';
import { formatClubTime } from '@/shared/helpers/clubTime';
import { formatOrdinal } from '@/shared/helpers/numbers';
import { formatCount } from '@/shared/helpers/text';

import { getActiveEntry, getCourtLabel, getOwnPlayer, isQueueClosed } from './queueSelectors';
import { formatWait, getStatusLabel, getStatusNote } from './queueText';

function getPositionText(queue: Queue, entry: QueueEntry): string {
  if (entry.state === 'onCourt') return getCourtLabel(queue, entry.courtId);
  return entry.state === 'onDeck' ? 'Up next' : formatOrdinal(entry.position);
}

function ActiveStatus({ queue, entry, now }: { queue: Queue; entry: QueueEntry; now: number }) {
  const wait = formatWait(entry, now);
  const note = getStatusNote(queue, entry);
  return (
    <Stack gap="xs">
      <Row align="flex-end" justify="space-between" wrap>
        <View style={styles.position}>
          <Text variant="display" color={entry.state === 'onCourt' ? 'accent' : 'onInverse'}>
            {getPositionText(queue, entry)}
          </Text>
          {entry.state === 'waiting' && <Caption color="onInverseSecondary">in the stack</Caption>}
        </View>
        {wait && (
          <Stack gap="none" align="flex-end">
            <Text variant="headline" color="onInverse">
              {wait}
            </Text>
            <Caption color="onInverseSecondary">until you play</Caption>
          </Stack>
        )}
      </Row>
      {note ? <Caption color="onInverseSecondary">{note}</Caption> : null}
    </Stack>
  );
}

function describeInactiveStatus(queue: Queue): [title: string, message: string] {
  if (queue.status === 'cancelled') return ['Session cancelled', 'The club called this one off.'];
  if (queue.status === 'ended') {
    return ["That's a wrap", queue.myEntry ? 'Thanks for playing.' : 'This session has ended.'];
  }
  if (queue.checkInOpensAt === null) return ['Want to play?', 'Join the session to get in line.'];
  if (!queue.canCheckIn) {
    return ["You're on the list", `Check-in opens at ${formatClubTime(queue.checkInOpensAt)}.`];
  }
  return queue.myEntry
    ? ['You left the queue', 'Check in again to rejoin at the back.']
    : ['At the club?', 'Check in to join the stack.'];
}

function InactiveStatus({ queue }: { queue: Queue }) {
  const [title, message] = describeInactiveStatus(queue);
  return (
    <Stack gap="xxs">
      <Text variant="headline" color="onInverse">
        {title}
      </Text>
      <Caption color="onInverseSecondary">{message}</Caption>
    </Stack>
  );
}

/** The user's own status, position, court and wait. */
export function StatusCard({ queue, now }: { queue: Queue; now: number }) {
  const entry = getActiveEntry(queue);
  const gameCount = getOwnPlayer(queue)?.gameCount;
  const inactiveLabel = isQueueClosed(queue) ? 'Closed' : 'Not checked in';
  return (
    <HighlightCard testID="queue-status">
      <Row justify="space-between">
        <Tag
          uppercase
          tone="accent"
          label={queue.myEntry ? getStatusLabel(queue.myEntry) : inactiveLabel}
        />
        {gameCount !== undefined && (
          <Caption color="onInverseSecondary">{formatCount(gameCount, 'game')} played</Caption>
        )}
      </Row>
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={entry?.state} entering={FadeInDown}>
          {entry ? (
            <ActiveStatus queue={queue} entry={entry} now={now} />
          ) : (
            <InactiveStatus queue={queue} />
          )}
        </Animated.View>
      </LayoutAnimationConfig>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({ position: { flexShrink: 1 } });
