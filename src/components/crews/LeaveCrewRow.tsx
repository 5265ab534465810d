import { useNavigation } from '@react-navigation/native';

import type { Crew } from '@/api/generated/api.schemas';
import { useLeaveCrew } from '@/hooks/apis/crews/useLeaveCrew';
import { useUserId } from '@/hooks/useUserId';
import { ConfirmSheet, ListRow } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

function describeConsequences({ members, ownerId }: Crew, userId: string | null): string {
  const nextOwner = members.find(({ id }) => id !== userId);
  if (!nextOwner) return "You're the last member, so the crew closes for good.";
  const resultsText =
    'Your results stay in the win table, and you can rejoin with the invite code.';
  return ownerId === userId
    ? `${nextOwner.displayName ?? 'The longest-standing member'} becomes the owner. ${resultsText}`
    : resultsText;
}

export function LeaveCrewRow({ crew }: { crew: Crew }) {
  const navigation = useNavigation();
  const userId = useUserId();
  const leaveCrew = useLeaveCrew(crew.id);
  const sheet = useConfirmation(leaveCrew);

  function handleLeft() {
    sheet.close();
    showSuccessToast(`You left ${crew.name}`);
    navigation.navigate('Tabs', { screen: 'Crews' }, { pop: true });
  }

  return (
    <>
      <ListRow
        icon="exit-to-app"
        iconTone="error"
        title="Leave crew"
        titleColor="error"
        trailing={null}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={`Leave ${crew.name}?`}
        message={describeConsequences(crew, userId)}
        confirmLabel="Leave"
        cancelLabel="Stay"
        destructive
        onConfirm={() => leaveCrew.mutate(undefined, { onSuccess: handleLeft })}
      />
    </>
  );
}
