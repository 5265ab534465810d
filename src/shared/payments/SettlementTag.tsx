import type { Settlement } from '@/api/generated/api.schemas';
import { Tag, type TagProps } from '@/shared/components';

type SettlementTagProps = { settlement: Settlement; total: number };

const SETTLEMENT_TAGS: Record<Settlement, TagProps> = {
  due: { label: 'Pay at the club', tone: 'warning' },
  collected: { label: 'Paid', tone: 'success' },
  writtenOff: { label: 'Waived', tone: 'primary' },
  voided: { label: 'Cancelled', tone: 'neutral' },
  owed: { label: 'Refund at the club', tone: 'warning' },
  returned: { label: 'Refunded', tone: 'neutral' },
};

export function getSettlementTag({ settlement, total }: SettlementTagProps): TagProps {
  const isFree = settlement === 'collected' && total === 0;
  return isFree ? { label: 'Free', tone: 'success' } : SETTLEMENT_TAGS[settlement];
}

/** The player's label for a payment's settlement state. */
export function SettlementTag(props: SettlementTagProps) {
  return <Tag {...getSettlementTag(props)} />;
}
