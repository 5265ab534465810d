import { endQueue } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Button, ConfirmSheet } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

export function EndSessionButton({ sessionId }: { sessionId: string }) {
  const end = useQueueCommand(sessionId, (id) => endQueue(id), { errorToast: false });
  const sheet = useDisclosure();
  return (
    <>
      <Button requiresNetwork variant="destructiveText" label="End session" onPress={sheet.open} />
      <ConfirmSheet
        destructive
        visible={sheet.isOpen}
        title="End this session?"
        message="Games in progress are saved, every player is told and the courts open for booking. Nobody is refunded: for that, cancel the session instead. You can't undo this."
        confirmLabel="End it for everyone"
        cancelLabel="Keep playing"
        loading={end.isPending}
        error={end.error}
        onConfirm={() => end.mutate()}
        onClose={sheet.close}
      />
    </>
  );
}
