import type { PriceOption, Quote } from '@/api/generated/api.schemas';
import { Caption, Card } from '@/shared/components';
import { formatCount } from '@/shared/helpers/text';

import { describeCancellation } from './cancellationText';
import { PriceLines } from './PriceLines';

export function PriceCard({ quote, price }: { quote: Quote; price: PriceOption }) {
  const discountLine = {
    description: formatCount(quote.maxRedeemablePoints, 'point'),
    amount: -price.discount,
  };
  const lines = price.discount > 0 ? [...quote.lines, discountLine] : quote.lines;
  return (
    <Card>
      <PriceLines lines={lines} total={price.total} currency={quote.currency} />
      <Caption color={quote.cancellable ? 'textSecondary' : 'warning'}>
        {describeCancellation(quote)}
      </Caption>
    </Card>
  );
}
