import type { Club } from '@/api/generated/api.schemas';
import { useJoinClub } from '@/hooks/apis/clubs/useJoinClub';
import { useLeaveClub } from '@/hooks/apis/clubs/useLeaveClub';
import { Button, ConfirmSheet } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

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
  const sheet = useConfirmation(leave);
  const staffWarning = club.role === 'staff' ? " You'll lose access to its console." : '';

  const handleSuccess = () => {
    sheet.close();
    showSuccessToast(`You left ${club.name}`);
  };

  return (
    <>
      <Button variant="outline" size="small" label="Leave" requiresNetwork onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={`Leave ${club.name}?`}
        message={`Your bookings, points and anything you owe stay as they are.${staffWarning}`}
        confirmLabel="Leave club"
        cancelLabel="Stay"
        destructive
        onConfirm={() => leave.mutate(undefined, { onSuccess: handleSuccess })}
      />
    </>
  );
}
