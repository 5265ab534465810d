import { useDeleteClosure } from '@/hooks/apis/schedule/useDeleteClosure';
import { ConfirmSheet } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';

type ReopenCourtsSheetProps = { closureId: string; reason: string; onClose: () => void };

export function ReopenCourtsSheet({ closureId, reason, onClose }: ReopenCourtsSheetProps) {
  const deletion = useDeleteClosure(closureId);

  function handleReopened() {
    onClose();
    showSuccessToast('The courts are open again');
  }

  return (
    <ConfirmSheet
      visible
      title="Reopen the courts?"
      message={`This removes the closure “${reason}” from all of its courts. Bookings that it cancelled stay cancelled.`}
      confirmLabel="Reopen"
      cancelLabel="Keep them closed"
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: handleReopened })}
      onClose={onClose}
    />
  );
}
