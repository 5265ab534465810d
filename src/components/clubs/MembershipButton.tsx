import type { Club } from '@/api/generated/api.schemas';
import { useJoinClub } from '@/hooks/apis/clubs/useJoinClub';
import { useLeaveClub } from '@/hooks/apis/clubs/useLeaveClub';
import { Button, ConfirmSheet } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

export function MembershipButton({ club }: { club: Club }) {
  return club.role === null ? <JoinButton club={club} /> : <LeaveButton club={club} />;
}

function JoinButton({ club }: { club: Club }) {
  const join = useJoinClub(club.id);
  const showConfirmation = () => showSuccessToast(`You joined ${club.name}`);
  return (
    <Button
      size="small"
      label="Join"
      requiresNetwork
      loading={join.isPending}
      onPress={() => join.mutate(undefined, { onSuccess: showConfirmation })}
    />
  );
}

function LeaveButton({ club }: { club: Club }) {
  const leave = useLeaveClub(club.id);
  const sheet = useDisclosure();
  const staffWarning = club.role === 'staff' ? " You'll lose access to its console." : '';

  const openSheet = () => {
    leave.reset();
    sheet.open();
  };
  const handleSuccess = () => {
    sheet.close();
    showSuccessToast(`You left ${club.name}`);
  };

  return (
    <>
      <Button variant="outline" size="small" label="Leave" requiresNetwork onPress={openSheet} />
      <ConfirmSheet
        visible={sheet.isOpen}
        title={`Leave ${club.name}?`}
        message={`Your bookings, points and anything you owe stay as they are.${staffWarning}`}
        confirmLabel="Leave club"
        cancelLabel="Stay"
        destructive
        loading={leave.isPending}
        error={leave.error}
        onClose={sheet.close}
        onConfirm={() => leave.mutate(undefined, { onSuccess: handleSuccess })}
      />
    </>
  );
}
