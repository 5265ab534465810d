import type { MemberPurchase } from '@/api/generated/api.schemas';
import { DateTile, ListRow, Stack, Tag } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';
import { SettlementTag } from '@/shared/payments/SettlementTag';

export function MemberPurchaseRow({
  purchase,
  currency,
}: {
  purchase: MemberPurchase;
  currency: string;
}) {
  const { title, start, end, total, settlement } = purchase;
  return (
    <ListRow
      leading={<DateTile date={start} caption="month" />}
      title={title}
      subtitle={joinDetails(
        formatClubTimeRange(start, end),
        total > 0 && formatMoney(total, currency),
      )}
      trailing={
        <Stack gap="xs" align="flex-end">
          <SettlementTag settlement={settlement} total={total} />
          {purchase.noShow && <Tag label="No-show" tone="error" />}
        </Stack>
      }
    />
  );
}
