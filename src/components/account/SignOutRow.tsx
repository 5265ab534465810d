import { useSignOut } from '@/hooks/apis/account/useSignOut';
import { ConfirmSheet, ListRow } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

export function SignOutRow() {
  const sheet = useDisclosure();
  const signOut = useSignOut();
  return (
    <>
      <ListRow icon="logout" title="Sign out" onPress={sheet.open} />
      <ConfirmSheet
        visible={sheet.isOpen}
        title="Sign out?"
        message="Your bookings and sessions stay as they are. This phone stops reminding you of them."
        confirmLabel="Yes, sign out"
        requiresNetwork={false}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={sheet.close}
      />
    </>
  );
}
