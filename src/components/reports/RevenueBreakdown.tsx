import type { Report } from '@/api/generated/api.schemas';
import {
  Caption,
  Card,
  Divider,
  ProgressBar,
  SectionHeader,
  Stack,
  ValueRow,
} from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { TARGET_TYPES } from '@/shared/payments/targetTypes';

export function RevenueByKind({ report: { revenue, currency } }: { report: Report }) {
  const positiveTotal = revenue.kinds.reduce((sum, { totals }) => sum + Math.max(0, totals.net), 0);
  return (
    <Card>
      {revenue.kinds.map(({ targetType, totals }) => {
        const { label } = TARGET_TYPES[targetType];
        return (
          <Stack key={targetType} gap="xs">
            <ValueRow label={label} value={formatMoney(totals.net, currency)} />
            <ProgressBar
              label={`${label}, share of revenue`}
              progress={totals.net / (positiveTotal || 1)}
            />
          </Stack>
        );
      })}
    </Card>
  );
}

export function RevenueStatement({ report: { revenue, currency } }: { report: Report }) {
  const { totals } = revenue;
  const formatAmount = (amount: number) => formatMoney(amount, currency);
  return (
    <>
      <SectionHeader title="How it adds up" />
      <Card>
        <Stack gap="sm">
          <ValueRow label="Sales" value={formatAmount(totals.sales)} />
          <ValueRow label="Points discounts" value={formatAmount(-totals.discounts)} />
          <ValueRow label="Refunds and cancellations" value={formatAmount(-totals.refunds)} />
          <ValueRow label="Written off" value={formatAmount(-totals.writeOffs)} />
          <Divider />
          <ValueRow emphasized label="Revenue" value={formatAmount(totals.net)} />
        </Stack>
        <Caption>
          A sale counts on the day it was booked, even if it is still due. A refund counts on the
          day it was made.
        </Caption>
      </Card>
      <Card>
        <Stack gap="sm">
          <ValueRow label="Money collected" value={formatAmount(totals.collected)} />
          <ValueRow label="Money given back" value={formatAmount(-totals.returned)} />
          <Divider />
          <ValueRow
            emphasized
            label="Takings"
            value={formatAmount(totals.collected - totals.returned)}
          />
        </Stack>
      </Card>
    </>
  );
}
