import { useState } from 'react';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import {
  BottomSheet,
  Button,
  Caption,
  ErrorNotice,
  OptionRow,
  SheetList,
} from '@/shared/components';
import { formatOrdinal } from '@/shared/helpers/numbers';
import { formatCount, joinDetails } from '@/shared/helpers/text';
import { toggleItem } from '@/shared/helpers/toggleItem';

import { EntryAvatars } from './EntryAvatars';
import { getEntryName } from './playerNames';
import { GROUP_SIZE, listPlayers } from './queueSelectors';
import { getStatusLabel } from './queueText';

type EntryPickerSheetProps = {
  queue: Queue;
  title: string;
  subtitle: string;
  entries: QueueEntry[];
  /** An entry that is always part of the selection. */
  requiredEntryId?: string;
  confirmLabel: string;
  command: { isPending: boolean; error: unknown };
  onConfirm: (entries: QueueEntry[]) => void;
  onClose: () => void;
};

function describeEntry(entry: QueueEntry): string {
  return joinDetails(
    entry.position > 0 && formatOrdinal(entry.position),
    getStatusLabel(entry),
    entry.playerCount > 1 && formatCount(entry.playerCount, 'player'),
  );
}

/** Picks waiting entries that total two to four players. */
export function EntryPickerSheet(props: EntryPickerSheetProps) {
  const { queue, entries, requiredEntryId, command } = props;
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const selection = entries.filter(({ id }) => id === requiredEntryId || pickedIds.includes(id));
  const playerCount = listPlayers(selection).length;

  const footer = (
    <>
      <ErrorNotice error={command.error} />
      <Caption align="center">{`${playerCount} of ${GROUP_SIZE} players picked`}</Caption>
      <Button
        requiresNetwork
        label={props.confirmLabel}
        disabled={playerCount < 2 || selection.every(({ id }) => id === requiredEntryId)}
        loading={command.isPending}
        onPress={() => props.onConfirm(selection)}
      />
    </>
  );
  return (
    <BottomSheet
      visible
      title={props.title}
      subtitle={props.subtitle}
      footer={footer}
      scroll={false}
      onClose={props.onClose}
    >
      <SheetList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item: entry }) => {
          const isSelected = selection.includes(entry);
          const isAvailable =
            entry.state !== 'onCourt' && playerCount + entry.playerCount <= GROUP_SIZE;
          return (
            <OptionRow
              role="checkbox"
              leading={<EntryAvatars players={entry.players} />}
              title={getEntryName(queue, entry)}
              subtitle={describeEntry(entry)}
              selected={isSelected}
              disabled={!isSelected && !isAvailable}
              onPress={() => setPickedIds(toggleItem(pickedIds, entry.id))}
            />
          );
        }}
      />
    </BottomSheet>
  );
}
