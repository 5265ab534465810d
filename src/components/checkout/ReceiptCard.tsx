import { StyleSheet } from 'react-native';

import type { Receipt } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { Caption, Card, Divider, Stack, Text } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { SettlementTag } from '@/shared/payments/SettlementTag';

import { PriceLines } from './PriceLines';
import { PurchaseRow } from './PurchaseRow';
import { describeSettlement, listReceiptDates } from './receiptText';

export function ReceiptCard({ receipt }: { receipt: Receipt }) {
  const { lines, total, currency, settlement } = receipt;
  return (
    <Card style={styles.card}>
      <Stack gap="sm" align="center">
        <SettlementTag settlement={settlement} total={total} />
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(total, currency)}
        </Text>
        <Text color="textSecondary" align="center">
          {describeSettlement(receipt)}
        </Text>
      </Stack>
      <Divider />
      <PurchaseRow purchase={receipt} />
      <Divider />
      <PriceLines lines={lines} total={total} currency={currency} />
      <Stack gap="xxs">
        {listReceiptDates(receipt).map((text) => (
          <Caption key={text}>{text}</Caption>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
});
