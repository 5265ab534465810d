import type { ReceiptLine } from '@/api/generated/api.schemas';
import { Divider, Stack, ValueRow } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';

type PriceLinesProps = { lines: ReceiptLine[]; total: number; currency: string };

export function PriceLines({ lines, total, currency }: PriceLinesProps) {
  return (
    <Stack gap="sm">
      {lines.map(({ description, amount }, index) => (
        <ValueRow
          key={index}
          label={description}
          value={formatMoney(amount, currency)}
          color={amount < 0 ? 'success' : 'text'}
        />
      ))}
      <Divider />
      <ValueRow emphasized label="Total" value={formatMoney(total, currency)} />
    </Stack>
  );
}
