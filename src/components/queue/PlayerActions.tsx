import { useNavigation } from '@react-navigation/native';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { checkInToQueue, leaveQueue, setQueueBreak } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { ActionBar, ConfirmSheet } from '@/shared/components';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

import { getActiveEntry, getOwnPlayer } from './queueSelectors';

function CheckInBar({ queue, label }: { queue: Queue; label: string }) {
  const checkIn = useQueueCommand(queue.sessionId, checkInToQueue);
  return (
    <ActionBar
      disabledReason={!queue.canCheckIn && 'Check-in opens an hour before play starts.'}
      action={{
        label,
        requiresNetwork: true,
        loading: checkIn.isPending,
        onPress: () => checkIn.mutate({}),
      }}
    />
  );
}

function InQueueBar({ queue, entry }: { queue: Queue; entry: QueueEntry }) {
  const setBreak = useQueueCommand(queue.sessionId, setQueueBreak);
  const leave = useQueueCommand(queue.sessionId, (id) => leaveQueue(id), { errorToast: false });
  const leaveSheet = useConfirmation(leave);
  const isOnCourt = entry.state === 'onCourt';
  const endBreakLabel = isOnCourt ? 'Cancel break' : "I'm back";
  return (
    <>
      <ActionBar
        secondaryAction={{
          label: entry.isOnBreak ? endBreakLabel : 'Take a break',
          variant: entry.isOnBreak && !isOnCourt ? 'primary' : 'tonal',
          requiresNetwork: true,
          loading: setBreak.isPending,
          onPress: () => setBreak.mutate({ isOnBreak: !entry.isOnBreak }),
        }}
        action={{
          label: 'Leave queue',
          variant: 'tonal',
          requiresNetwork: true,
          onPress: leaveSheet.open,
        }}
      />
      <ConfirmSheet
        {...leaveSheet.sheetProps}
        destructive
        title={isOnCourt ? 'Make this your last game?' : 'Leave the queue?'}
        message={
          isOnCourt
            ? "You'll finish this game and won't go back in the stack."
            : "You'll give up your spot in the stack. You can check in again and rejoin at the back."
        }
        confirmLabel={isOnCourt ? 'Leave after this game' : 'Leave now'}
        cancelLabel="Stay"
        onConfirm={() => leave.mutate(undefined, { onSuccess: leaveSheet.close })}
      />
    </>
  );
}

/** The Live queue screen's bottom bar, while the session is open. */
export function PlayerActions({ queue }: { queue: Queue }) {
  const navigation = useNavigation();
  const entry = getActiveEntry(queue);
  if (entry && getOwnPlayer(queue)?.isLeaving)
    return <CheckInBar queue={queue} label="Keep playing" />;
  if (entry) return <InQueueBar queue={queue} entry={entry} />;
  if (queue.checkInOpensAt !== null) return <CheckInBar queue={queue} label="Check in" />;
  const openSession = () => navigation.navigate('SessionDetail', { sessionId: queue.sessionId });
  return <ActionBar action={{ label: 'View session', onPress: openSession }} />;
}
