import type { Queue, QueueCourt, QueueEntry } from '@/api/generated/api.schemas';
import { assignQueueCourt } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';

import { EntryPickerSheet } from '../EntryPickerSheet';
import { formatCallNames } from '../playerNames';
import { listCourtPlayers, listStackEntries } from '../queueSelectors';

type AssignCourtSheetProps = { queue: Queue; court: QueueCourt; onClose: () => void };

export function AssignCourtSheet({ queue, court, onClose }: AssignCourtSheetProps) {
  const assign = useQueueCommand(queue.sessionId, assignQueueCourt, { errorToast: false });
  const currentPlayers = listCourtPlayers(queue, court.id);

  function handleConfirm(entries: QueueEntry[]) {
    const entryIds = entries.map((entry) => entry.id);
    assign.mutate(
      { courtId: court.id, entryIds, expectedVersion: queue.version },
      { onSuccess: onClose },
    );
  }

  return (
    <EntryPickerSheet
      queue={queue}
      title={`Who plays on ${court.label}?`}
      subtitle={
        currentPlayers.length > 0
          ? `${formatCallNames(queue, currentPlayers)} will go to the front of the stack.`
          : 'Pick two to four players.'
      }
      entries={listStackEntries(queue)}
      confirmLabel={`Send to ${court.label}`}
      command={assign}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
