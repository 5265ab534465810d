import { StyleSheet } from 'react-native';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { Caption, EmptyState, ListRow, Row, Stack, Tag, Text } from '@/shared/components';

import { EntryAvatars } from './EntryAvatars';
import { formatCallNames, getEntryName } from './playerNames';
import { GROUP_SIZE, listOnDeckEntries, listPlayers, listWaitingEntries } from './queueSelectors';
import { EntryTag, StackList } from './StackList';

function OnDeckRow({ queue }: { queue: Queue }) {
  const players = listPlayers(listOnDeckEntries(queue));
  return (
    <Stack gap="xs" style={styles.deck}>
      <ListRow
        flush
        leading={<EntryAvatars players={players} maxCount={GROUP_SIZE} />}
        title={players.length === GROUP_SIZE ? 'Next four' : 'Next game'}
        trailing={<Tag tone="accent" label="On deck" />}
      />
      <Caption>{`Next free court: ${formatCallNames(queue, players)}`}</Caption>
    </Stack>
  );
}

function WaitingRow({ queue, entry, now }: { queue: Queue; entry: QueueEntry; now: number }) {
  const isOwn = entry.id === queue.myEntry?.id;
  const groupKind = entry.crewId === null ? 'Party' : 'Crew';
  const groupText = entry.playerCount > 1 ? `${groupKind} of ${entry.playerCount}` : null;
  return (
    <ListRow
      leading={
        <Row>
          <Text variant="bodyStrong" color={isOwn ? 'primaryText' : 'text'} style={styles.position}>
            {entry.position}
          </Text>
          <EntryAvatars players={entry.players} />
        </Row>
      }
      title={isOwn ? 'You' : getEntryName(queue, entry)}
      subtitle={isOwn && entry.crewName !== null ? `with ${entry.crewName}` : groupText}
      trailing={<EntryTag entry={entry} now={now} isOwn={isOwn} />}
    />
  );
}

export function PlayerStack({ queue, now }: { queue: Queue; now: number }) {
  const hasOnDeckEntries = listOnDeckEntries(queue).length > 0;
  const waiting = listWaitingEntries(queue);
  if (!hasOnDeckEntries && waiting.length === 0) {
    return (
      <EmptyState
        compact
        title="Nobody is waiting"
        message="Players line up here as they check in."
      />
    );
  }
  return (
    <StackList
      header={hasOnDeckEntries && <OnDeckRow queue={queue} />}
      entries={waiting}
      ownEntryId={queue.myEntry?.id}
      renderEntry={(entry) => <WaitingRow queue={queue} entry={entry} now={now} />}
    />
  );
}

const styles = StyleSheet.create({
  deck: { paddingVertical: spacing.md },
  position: { minWidth: 18 },
});
