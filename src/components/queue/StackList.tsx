import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { QueueEntry } from '@/api/generated/api.schemas';
import { Button, ListCard, Tag } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { getEntryKey } from './queueSelectors';
import { formatWait, getStatusLabel } from './queueText';

/** Rows animate to new positions, which a virtualised list cannot do, so a long stack is collapsed. */
const COLLAPSED_ROW_COUNT = 16;

type StackListProps = {
  entries: QueueEntry[];
  renderEntry: (entry: QueueEntry) => ReactNode;
  header?: ReactNode;
  /** This entry's row is never collapsed. */
  ownEntryId?: string;
};

export function StackList({ entries, renderEntry, header, ownEntryId }: StackListProps) {
  const expansion = useDisclosure();
  const visibleEntries = entries.filter(
    ({ id }, index) => expansion.isOpen || index < COLLAPSED_ROW_COUNT || id === ownEntryId,
  );
  return (
    <ListCard>
      {header}
      {visibleEntries.map((entry) => (
        <Animated.View key={getEntryKey(entry)} layout={LinearTransition}>
          {renderEntry(entry)}
        </Animated.View>
      ))}
      {visibleEntries.length < entries.length && (
        <Button variant="text" label="Show all" onPress={expansion.open} />
      )}
    </ListCard>
  );
}

type EntryTagProps = { entry: QueueEntry; now: number; isOwn?: boolean };

export function EntryTag({ entry, now, isOwn }: EntryTagProps) {
  if (entry.state === 'onDeck') return <Tag tone="accent" label={getStatusLabel(entry)} />;
  if (entry.isOnBreak) return <Tag tone="warning" label={getStatusLabel(entry)} />;
  const wait = formatWait(entry, now);
  return wait === null ? null : <Tag tone={isOwn ? 'primary' : 'neutral'} label={wait} />;
}
