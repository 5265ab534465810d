import type { Crew } from '@/api/generated/api.schemas';
import { useReplaceInviteCode } from '@/hooks/apis/crews/useReplaceInviteCode';
import { ConfirmSheet, ListRow } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

export function ReplaceCodeRow({ crew }: { crew: Crew }) {
  const replaceCode = useReplaceInviteCode(crew.id);
  const sheet = useConfirmation(replaceCode);

  function handleReplaced({ inviteCode }: Crew) {
    sheet.close();
    showSuccessToast(`Your new code is ${inviteCode}`);
  }

  return (
    <>
      <ListRow icon="refresh" title="Get a new invite code" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title="Get a new invite code?"
        message={`${crew.inviteCode} and the links you've shared will stop working. Everyone in the crew stays.`}
        confirmLabel="Replace the code"
        onConfirm={() => replaceCode.mutate(undefined, { onSuccess: handleReplaced })}
      />
    </>
  );
}
