import { StackActions, useNavigation } from '@react-navigation/native';

import type { Quote, TargetType } from '@/api/generated/api.schemas';
import { ActionBar, Card, EmptyState, Screen } from '@/shared/components';

import { PurchaseRow } from './PurchaseRow';

function describeMoney({ paymentStatus, settlementMode, subtotal, receiptId }: Quote): string {
  if (receiptId) return 'Your receipt in Activity has the details.';
  const isCharged = settlementMode === 'immediate' && subtotal > 0;
  if (isCharged && paymentStatus === 'refunded') return 'Your payment is being refunded in full.';
  if (isCharged && paymentStatus === 'started')
    return 'If your payment goes through, we refund it in full.';
  return 'Nothing was charged.';
}

function describeState(quote: Quote, targetType: TargetType) {
  if (quote.state === 'requested') {
    const message =
      targetType === 'session'
        ? "You're on the waitlist. We'll tell you when there's room."
        : 'You can pay once you and the coach have agreed on a time.';
    return { icon: 'clock-outline', title: 'Nothing to pay yet', message } as const;
  }
  const message = describeMoney(quote);
  return quote.state === 'expired'
    ? ({ icon: 'timer-off-outline', title: 'Your hold ran out', message } as const)
    : ({ icon: 'calendar-remove-outline', title: 'This is no longer held', message } as const);
}

/** The checkout of a purchase that cannot be paid: expired, cancelled or not yet reserved. */
export function CheckoutUnavailable({
  quote,
  targetType,
}: {
  quote: Quote;
  targetType: TargetType;
}) {
  const navigation = useNavigation();
  const openAvailability = () => {
    const params = { clubId: quote.clubId, date: quote.openingDate };
    navigation.dispatch(StackActions.popTo('CourtAvailability', params));
  };
  const action =
    targetType === 'booking'
      ? { label: 'Pick a time', onPress: openAvailability }
      : { label: 'Go back', onPress: navigation.goBack };

  return (
    <Screen title="Checkout" footer={<ActionBar action={action} />}>
      <Card>
        <PurchaseRow purchase={quote} />
      </Card>
      <EmptyState {...describeState(quote, targetType)} />
    </Screen>
  );
}
