import type { DeletionItem } from '@/api/generated/api.schemas';
import { DateTile, ListCard, ListRow, SectionHeader, Text } from '@/shared/components';
import { formatClubTime } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';

function describeOutcome({ outcome, amount, currency, targetType }: DeletionItem): string | null {
  if (outcome === 'notRefunded') {
    return targetType === 'session' ? 'Your spot is released, with no refund' : 'No refund';
  }
  if (outcome === 'cancelledAsCoach') {
    return amount > 0 ? 'Your student is told and refunded' : 'Your student is told';
  }
  return amount > 0 ? `${formatMoney(amount, currency)} refund` : null;
}

export function DeletionItems({ title, items }: { title: string; items: DeletionItem[] }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {items.map((item) => (
          <ItemRow key={item.targetId} item={item} />
        ))}
      </ListCard>
    </>
  );
}

function ItemRow({ item }: { item: DeletionItem }) {
  const outcome = describeOutcome(item);
  return (
    <ListRow
      leading={<DateTile date={item.start} caption="month" />}
      title={item.title}
      subtitle={joinDetails(formatClubTime(item.start), item.clubName)}
    >
      {outcome && (
        <Text
          variant="captionStrong"
          color={item.outcome === 'notRefunded' ? 'warning' : 'success'}
        >
          {outcome}
        </Text>
      )}
    </ListRow>
  );
}
