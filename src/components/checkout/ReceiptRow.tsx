import { useNavigation } from '@react-navigation/native';

import type { Receipt } from '@/api/generated/api.schemas';
import { ListRow, Stack, Text } from '@/shared/components';
import { formatDate } from '@/shared/helpers/dates';
import { formatMoney } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';
import { SettlementTag } from '@/shared/payments/SettlementTag';
import { TARGET_TYPES } from '@/shared/payments/targetTypes';

export function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const navigation = useNavigation();
  const isRefunded = receipt.status === 'refunded';
  const tag = <SettlementTag settlement={receipt.settlement} total={receipt.total} />;
  // These two tags are too wide to fit beside the title on a small phone.
  const isOpen = receipt.settlement === 'due' || receipt.settlement === 'owed';
  return (
    <ListRow
      icon={TARGET_TYPES[receipt.targetType].icon}
      iconTone={isRefunded ? 'neutral' : 'primary'}
      title={receipt.title}
      subtitle={joinDetails(formatDate(receipt.start, 'MMM d'), receipt.clubName)}
      onPress={() => navigation.navigate('ReceiptDetail', { receiptId: receipt.id })}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="bodyStrong" color={isRefunded ? 'textSecondary' : 'text'}>
            {formatMoney(receipt.total, receipt.currency)}
          </Text>
          {!isOpen && tag}
        </Stack>
      }
    >
      {isOpen && tag}
    </ListRow>
  );
}
