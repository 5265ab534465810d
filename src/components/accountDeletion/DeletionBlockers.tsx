import { useNavigation } from '@react-navigation/native';

import type { DeletionBlocker } from '@/api/generated/api.schemas';
import { type IconName, ListCard, ListRow, SectionHeader } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';

type BlockerText = { icon: IconName; title: string; subtitle: string };

function describeBlocker({ reason, clubName, amount, currency }: DeletionBlocker): BlockerText {
  const money = formatMoney(amount, currency);
  switch (reason) {
    case 'paymentDue':
      return {
        icon: 'cash-clock',
        title: `${money} is due at ${clubName}`,
        subtitle: "Pay at the front desk, or cancel what you won't use.",
      };
    case 'refundOwed':
      return {
        icon: 'cash-refund',
        title: `${clubName} owes you ${money}`,
        subtitle: 'Collect your refund at the front desk.',
      };
    case 'refundAtClub':
      return {
        icon: 'cash-refund',
        title: `You've paid ${money} in advance at ${clubName}`,
        subtitle: 'Cancel, then collect your refund at the front desk.',
      };
    case 'paymentInProgress':
      return {
        icon: 'timer-sand',
        title: `A payment to ${clubName} is going through`,
        subtitle: 'Give it a moment, then pull down to refresh.',
      };
    case 'lastStaffMember':
      return {
        icon: 'shield-account-outline',
        title: `You're the only staff at ${clubName}`,
        subtitle: 'Make another member staff in the Club console.',
      };
  }
}

export function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }) {
  const navigation = useNavigation();
  if (blockers.length === 0) return null;

  function openResolutionScreen({ reason, clubId }: DeletionBlocker) {
    if (reason === 'lastStaffMember') {
      navigation.navigate('ConsolePeople', { clubId });
    } else {
      const params = { screen: 'Receipts' } as const;
      navigation.navigate('Tabs', { screen: 'Activity', params }, { pop: true });
    }
  }

  return (
    <>
      <SectionHeader title="Before you can delete" />
      <ListCard>
        {blockers.map((blocker) => (
          <ListRow
            key={`${blocker.clubId}-${blocker.reason}`}
            {...describeBlocker(blocker)}
            iconTone="warning"
            onPress={() => openResolutionScreen(blocker)}
          />
        ))}
      </ListCard>
    </>
  );
}
