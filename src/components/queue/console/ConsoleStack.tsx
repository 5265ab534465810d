import { StyleSheet, View } from 'react-native';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { EmptyState, ListRow } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';

import { EntryAvatars } from '../EntryAvatars';
import { formatCallNames, getEntryName } from '../playerNames';
import { listOnDeckEntries, listWaitingEntries } from '../queueSelectors';
import { formatElapsed } from '../queueText';
import { EntryTag, StackList } from '../StackList';
import { EntryMenu } from './EntryMenu';

function describeEntry(queue: Queue, entry: QueueEntry, now: number): string {
  const [first] = entry.players;
  return joinDetails(
    entry.crewId !== null && formatCallNames(queue, entry.players),
    `${first?.kind === 'walkIn' ? 'Walk-in ·' : 'Waited'} ${formatElapsed(entry.waitingSince, now)}`,
    first?.gameCount ? formatCount(first.gameCount, 'game') : null,
  );
}

export function ConsoleStack({ queue, now }: { queue: Queue; now: number }) {
  const hasAvatars = !useIsNarrowLayout();
  const entries = [...listOnDeckEntries(queue), ...listWaitingEntries(queue)];
  if (entries.length === 0) {
    return (
      <EmptyState compact title="Nobody is waiting" message="Check players in or add a walk-in." />
    );
  }
  return (
    <StackList
      entries={entries}
      renderEntry={(entry) => (
        <ListRow
          leading={hasAvatars && <EntryAvatars players={entry.players} />}
          title={getEntryName(queue, entry)}
          subtitle={describeEntry(queue, entry, now)}
          trailing={<EntryTag entry={entry} now={now} />}
          action={
            <View style={styles.menu}>
              <EntryMenu queue={queue} entry={entry} />
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -spacing.md } });
