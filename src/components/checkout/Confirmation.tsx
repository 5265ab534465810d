import { StackActions, useNavigation } from '@react-navigation/native';

import type { Quote } from '@/api/generated/api.schemas';
import { useReceipt } from '@/hooks/apis/receipts/useReceipt';
import {
  ActionBar,
  Caption,
  Card,
  ListCard,
  ListRow,
  Screen,
  ScreenLoader,
} from '@/shared/components';
import { AddToCalendarRow } from '@/shared/systemActions/AddToCalendarRow';
import { DirectionsRow } from '@/shared/systemActions/DirectionsRow';

import { describeCancellation } from './cancellationText';
import { ConfirmationBanner } from './ConfirmationBanner';
import { PurchaseRow } from './PurchaseRow';

type ConfirmationProps = { quote: Quote; receiptId: string };

export function Confirmation({ quote, receiptId }: ConfirmationProps) {
  const navigation = useNavigation();
  const receiptQuery = useReceipt(receiptId);
  // A session or a lesson returns to its own screen. A booking also pops the court grid.
  const closeCheckout = () =>
    receiptQuery.data?.targetType === 'booking'
      ? navigation.dispatch(StackActions.popToTop())
      : navigation.goBack();

  return (
    <ScreenLoader query={receiptQuery} title="Checkout">
      {(receipt) => (
        <Screen
          header="none"
          footer={<ActionBar action={{ label: 'Done', onPress: closeCheckout }} />}
        >
          <ConfirmationBanner receipt={receipt} />
          <Card>
            <PurchaseRow purchase={receipt} />
            {quote.cancellable && <Caption>{describeCancellation(quote)}</Caption>}
          </Card>
          <ConfirmationActions quote={quote} receiptId={receiptId} />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function ConfirmationActions({ quote, receiptId }: ConfirmationProps) {
  const navigation = useNavigation();
  const { clubName, clubAddress, start, end } = quote;
  const event = { title: `${quote.title} at ${clubName}`, start, end, location: clubAddress };

  return (
    <ListCard>
      <AddToCalendarRow event={event} />
      <DirectionsRow
        name={clubName}
        address={clubAddress}
        lat={quote.clubLat}
        lng={quote.clubLng}
      />
      <ListRow
        icon="receipt-text-outline"
        title="View receipt"
        onPress={() => navigation.navigate('ReceiptDetail', { receiptId })}
      />
    </ListCard>
  );
}
