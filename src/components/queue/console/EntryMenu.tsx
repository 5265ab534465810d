import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import {
  removeQueuePlayers,
  reorderQueueEntry,
  setQueueBreak,
  splitQueueEntry,
} from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { ActionSheet, IconButton, SelectSheet, type SheetAction } from '@/shared/components';
import { formatOrdinal } from '@/shared/helpers/numbers';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { getEntryName } from '../playerNames';
import { listStackEntries } from '../queueSelectors';

type EntryMenuProps = { queue: Queue; entry: QueueEntry };

/** The button at the end of a stack row, with its sheets. */
export function EntryMenu({ queue, entry }: EntryMenuProps) {
  const reorder = useQueueCommand(queue.sessionId, reorderQueueEntry);
  const setBreak = useQueueCommand(queue.sessionId, setQueueBreak);
  const split = useQueueCommand(queue.sessionId, splitQueueEntry);
  const remove = useQueueCommand(queue.sessionId, removeQueuePlayers);
  const menu = useDisclosure();
  const positionSheet = useDisclosure();
  const name = getEntryName(queue, entry);
  const playerIds = entry.players.map((player) => player.id);
  const moveTo = (position: number) => reorder.mutate({ entryId: entry.id, position });

  const actions: (SheetAction | false)[] = [
    entry.position !== 1 && {
      icon: 'arrow-collapse-up',
      label: 'Move to the front',
      onPress: () => moveTo(1),
    },
    { icon: 'swap-vertical', label: 'Move to another spot', onPress: positionSheet.open },
    {
      icon: entry.isOnBreak ? 'play-outline' : 'coffee-outline',
      label: entry.isOnBreak ? 'End break' : 'Start a break',
      description: entry.isOnBreak ? undefined : 'Skipped for now, but keeps this spot',
      onPress: () => setBreak.mutate({ playerId: playerIds[0], isOnBreak: !entry.isOnBreak }),
    },
    entry.playerCount > 1 && {
      icon: 'call-split',
      label: 'Split into singles',
      onPress: () => split.mutate({ entryId: entry.id }),
    },
    {
      icon: 'account-remove-outline',
      label: 'Remove from the queue',
      destructive: true,
      onPress: () => remove.mutate({ playerIds }),
    },
  ];

  return (
    <>
      <IconButton
        requiresNetwork
        variant="plain"
        icon="dots-vertical"
        label={`Options for ${name}`}
        onPress={menu.open}
      />
      <ActionSheet visible={menu.isOpen} title={name} actions={actions} onClose={menu.close} />
      {positionSheet.isOpen && (
        <SelectSheet
          visible
          title={`Move ${name} to`}
          options={listStackEntries(queue).map((other, index) => ({
            value: index + 1,
            label: formatOrdinal(index + 1),
            description: `Now ${getEntryName(queue, other)}`,
          }))}
          value={entry.position}
          onSelect={moveTo}
          onClose={positionSheet.close}
        />
      )}
    </>
  );
}
