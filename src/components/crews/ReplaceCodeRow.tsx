import type { Crew } from '@/api/generated/api.schemas';
import { useReplaceInviteCode } from '@/hooks/apis/crews/useReplaceInviteCode';
import { ConfirmSheet, ListRow } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

export function ReplaceCodeRow({ crew }: { crew: Crew }) {
  const sheet = useDisclosure();
  const replaceCode = useReplaceInviteCode(crew.id);

  function handleReplaced({ inviteCode }: Crew) {
    sheet.close();
    showSuccessToast(`Your new code is ${inviteCode}`);
  }

  return (
    <>
      <ListRow icon="refresh" title="Get a new invite code" onPress={sheet.open} />
      <ConfirmSheet
        visible={sheet.isOpen}
        title="Get a new invite code?"
        message={`${crew.inviteCode} and the links you've shared will stop working. Everyone in the crew stays.`}
        confirmLabel="Replace the code"
        loading={replaceCode.isPending}
        error={replaceCode.error}
        onConfirm={() => replaceCode.mutate(undefined, { onSuccess: handleReplaced })}
        onClose={sheet.close}
      />
    </>
  );
}
