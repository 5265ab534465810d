import type { Quote } from '@/api/generated/api.schemas';
import { Card, EmptyState, Screen, Spinner } from '@/shared/components';

import { PurchaseRow } from './PurchaseRow';

export function PaymentInProgress({ quote }: { quote: Quote }) {
  return (
    <Screen title="Checkout">
      <Card>
        <PurchaseRow purchase={quote} />
      </Card>
      <EmptyState
        icon="progress-clock"
        title="Your payment is going through"
        message="This is taking longer than usual. There's no need to pay again: this screen updates as soon as it's done."
      />
      <Spinner />
    </Screen>
  );
}
