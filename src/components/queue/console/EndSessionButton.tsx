import { endQueue } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Button, ConfirmSheet } from '@/shared/components';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

export function EndSessionButton({ sessionId }: { sessionId: string }) {
  const endCommand = useQueueCommand(sessionId, (id) => endQueue(id), { errorToast: false });
  const sheet = useConfirmation(endCommand);
  return (
    <>
      <Button requiresNetwork variant="destructiveText" label="End session" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        destructive
        title="End this session?"
        message="Games in progress are saved, every player is told and the courts open for booking. Nobody is refunded: for that, cancel the session instead. You can't undo this."
        confirmLabel="End it for everyone"
        cancelLabel="Keep playing"
        onConfirm={() => endCommand.mutate()}
      />
    </>
  );
}
