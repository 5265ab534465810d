import { useNavigation } from '@react-navigation/native';

import { useUpdateMember } from '@/hooks/apis/members/useUpdateMember';
import { useUserId } from '@/hooks/useUserId';
import { ConfirmSheet, ListCard, ListRow } from '@/shared/components';
import { getMemberName } from '@/shared/helpers/playerName';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

import { CoachRateRow, RemoveCoachRow } from './CoachRows';
import { ADD_STAFF, type MemberChange, REINSTATE, REMOVE_STAFF, SUSPEND } from './memberChanges';
import type { MemberProps } from './MemberSummary';

export function MemberRoles(props: MemberProps) {
  const { club, member } = props;
  const isStaff = member.role === 'staff';
  const canTakeRole = member.active && !member.suspended;

  return (
    <ListCard>
      {canTakeRole && <MemberChangeRow {...props} change={isStaff ? REMOVE_STAFF : ADD_STAFF} />}
      {canTakeRole && club.features.coaching && <CoachRateRow {...props} />}
      {member.coach && <RemoveCoachRow coachId={member.coach.id} name={getMemberName(member)} />}
      {!isStaff && <MemberChangeRow {...props} change={member.suspended ? REINSTATE : SUSPEND} />}
    </ListCard>
  );
}

function MemberChangeRow({ club, member, change }: MemberProps & { change: MemberChange }) {
  const navigation = useNavigation();
  const isOwnMembership = useUserId() === member.userId;
  const updateMember = useUpdateMember(club.id, member.userId);
  const sheet = useConfirmation(updateMember);

  function handleChanged() {
    sheet.close();
    showSuccessToast(change.successText);
    // The only change that staff can make to their own membership ends their access.
    if (isOwnMembership) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <>
      <ListRow
        icon={change.icon}
        iconTone={change.destructive ? 'error' : 'primary'}
        title={change.label}
        subtitle={change.summary}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={`${change.label}: ${getMemberName(member)}`}
        message={change.consequence}
        confirmLabel={change.label}
        destructive={change.destructive}
        onConfirm={() => updateMember.mutate(change.body, { onSuccess: handleChanged })}
      />
    </>
  );
}
