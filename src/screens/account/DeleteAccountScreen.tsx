import { DeletionBlockers } from '@/components/accountDeletion/DeletionBlockers';
import { DeletionEffects } from '@/components/accountDeletion/DeletionEffects';
import { DeletionItems } from '@/components/accountDeletion/DeletionItems';
import { useDeleteAccount } from '@/hooks/apis/account/useDeleteAccount';
import { useDeletionPreview } from '@/hooks/apis/account/useDeletionPreview';
import { useMe } from '@/hooks/apis/account/useMe';
import { ActionBar, ConfirmSheet, Screen, ScreenLoader } from '@/shared/components';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

const TITLE = 'Delete account';

export function DeleteAccountScreen() {
  const previewQuery = useDeletionPreview();
  const email = useMe().data?.email;

  return (
    <ScreenLoader query={previewQuery} title={TITLE} subtitle={email} skeleton="list">
      {(preview) => (
        <Screen
          title={TITLE}
          subtitle={email}
          query={previewQuery}
          footer={<DeleteAction isBlocked={preview.blockers.length > 0} />}
        >
          <DeletionBlockers blockers={preview.blockers} />
          <DeletionEffects preview={preview} />
          <DeletionItems
            title="Will be cancelled"
            items={preview.items.filter(({ outcome }) => outcome !== 'notRefunded')}
          />
          <DeletionItems
            title="Too late to refund"
            items={preview.items.filter(({ outcome }) => outcome === 'notRefunded')}
          />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function DeleteAction({ isBlocked }: { isBlocked: boolean }) {
  const deleteAccount = useDeleteAccount();
  const sheet = useConfirmation(deleteAccount);

  return (
    <>
      <ActionBar
        disabledReason={isBlocked && "Settle what's listed at the top first."}
        action={{
          label: 'Delete my account',
          variant: 'destructive',
          requiresNetwork: true,
          onPress: sheet.open,
        }}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        title="Delete your account for good?"
        message="Your profile, points and history can't be brought back. Signing in again starts a new account."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        disabled={isBlocked}
        onConfirm={() => deleteAccount.mutate()}
      />
    </>
  );
}
