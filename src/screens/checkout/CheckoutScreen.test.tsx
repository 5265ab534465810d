import { act, screen } from '@testing-library/react-native';

import type { Quote } from '@/api/generated/api.schemas';
import { buildQuote, buildReceipt } from '@test/builders/payments';
import { dropConnection, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { CheckoutScreen } from './CheckoutScreen';

const WITH_POINTS: Partial<Quote> = {
  rewardBalance: 500,
  maxRedeemablePoints: 200,
  discountedPrice: { discount: 1000, total: 1000, earnedPoints: 10 },
};
const CONFIRMED: Partial<Quote> = {
  state: 'confirmed',
  paymentStatus: 'authorised',
  receiptId: 'receipt-1',
  expiresAt: null,
};

function renderCheckout(quote: Partial<Quote> = {}, receipt = buildReceipt()) {
  mockApi.get('/checkout/quote', buildQuote(quote));
  mockApi.post('/checkout', receipt);
  mockApi.get('/receipts/receipt-1', receipt);
  return renderScreen(CheckoutScreen, {
    params: { targetType: receipt.targetType, targetId: receipt.targetId },
  });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

const listCheckoutBodies = () => mockApi.getRequestBodies('POST', '/checkout');

test('shows the hold and the cancellation deadline on the summary', async () => {
  await renderCheckout();

  expect(await screen.findByText(/^Held for (10:00|9:\d\d)$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Free cancellation until Wed, Jun 2, 10:00 AM/)).toBeOnTheScreen();
});

test('warns when the booking cannot be cancelled', async () => {
  await renderCheckout({ cancellable: false });

  expect(await screen.findByText(/can't be cancelled once you confirm/)).toBeOnTheScreen();
});

test('skips the rewards step when no points can be used', async () => {
  await renderCheckout();

  await pressButtons('Continue', 'Pay $20.00');

  expect(await screen.findByText('Court booked')).toBeOnTheScreen();
  expect(listCheckoutBodies()).toEqual([
    { targetType: 'booking', targetId: 'booking-1', redeemPoints: 0, expectedTotal: 2000 },
  ]);
});

test('redeems the maximum points in three taps', async () => {
  await renderCheckout(WITH_POINTS);

  await pressButtons('Continue', 'Continue', 'Pay $10.00');

  await screen.findByText('Court booked');
  expect(listCheckoutBodies()).toMatchObject([{ redeemPoints: 200 }]);
});

test('pays the full price when the player keeps their points', async () => {
  await renderCheckout(WITH_POINTS);
  await pressButtons('Continue');

  await selectRadio(/Keep my points/);
  await pressButtons('Continue', 'Pay $20.00');

  await screen.findByText('Court booked');
  expect(listCheckoutBodies()).toMatchObject([{ redeemPoints: 0 }]);
});

test('Back returns to the previous step', async () => {
  await renderCheckout(WITH_POINTS);

  await pressButtons('Continue', 'Continue', 'Back');

  expect(screen.getByRole('progressbar', { name: 'Step 2 of 4: Rewards' })).toBeOnTheScreen();
});

test('a free session is confirmed from the summary', async () => {
  const price = { discount: 0, total: 0, earnedPoints: 0 };
  const receipt = buildReceipt({ targetType: 'session', total: 0, earnedPoints: 0 });
  await renderCheckout({ subtotal: 0, fullPrice: price, discountedPrice: price }, receipt);

  await pressButtons('Confirm');

  expect(await screen.findByText("You're in")).toBeOnTheScreen();
  expect(screen.getByText('There is nothing to pay.')).toBeOnTheScreen();
});

test('a lesson that is due at the club is never called paid', async () => {
  const receipt = buildReceipt({
    targetType: 'coaching',
    status: 'due',
    settlement: 'due',
    settlementMode: 'atClub',
  });
  await renderCheckout({ settlementMode: 'atClub' }, receipt);

  await pressButtons('Continue', 'Confirm');

  expect(await screen.findByText('Lesson booked')).toBeOnTheScreen();
  expect(screen.getByText('Pay $20.00 at the club when you arrive.')).toBeOnTheScreen();
  expect(screen.queryByText(/paid/i)).not.toBeOnTheScreen();
});

test('a refused payment can be retried', async () => {
  await renderCheckout();
  mockApi.post('/checkout', replyWithError(402, 'payment_refused'));
  await pressButtons('Continue', 'Pay $20.00');
  await screen.findByText('Your payment was declined');
  mockApi.post('/checkout', buildReceipt());

  await pressButtons('Try again');

  expect(await screen.findByText('Court booked')).toBeOnTheScreen();
});

test('confirms a payment whose response was lost', async () => {
  await renderCheckout();
  await pressButtons('Continue');
  mockApi.post('/checkout', dropConnection);
  mockApi.get('/checkout/quote', buildQuote(CONFIRMED));

  await pressButtons('Pay $20.00');

  expect(await screen.findByText('Court booked')).toBeOnTheScreen();
});

test('waits for a payment in progress and then confirms', async () => {
  await renderCheckout({ paymentStatus: 'started' });
  await screen.findByText('Your payment is going through');

  mockApi.get('/checkout/quote', buildQuote(CONFIRMED));

  expect(await screen.findByText('Court booked')).toBeOnTheScreen();
});

test('shows the expiry when the countdown ends', async () => {
  await renderCheckout({ expiresAt: new Date().toISOString() });
  await screen.findByText('Hold ended');

  mockApi.get('/checkout/quote', buildQuote({ state: 'expired' }));

  expect(await screen.findByText('Your hold ran out')).toBeOnTheScreen();
  expect(screen.getByText('Nothing was charged.')).toBeOnTheScreen();
});

test('says that a charge after the expiry is refunded', async () => {
  await renderCheckout({ state: 'expired', paymentStatus: 'refunded' });

  expect(await screen.findByText('Your payment is being refunded in full.')).toBeOnTheScreen();
});

test('an expired hold leads back to its opening date', async () => {
  const { navigationActions } = await renderCheckout({
    state: 'expired',
    openingDate: '2027-06-02',
  });

  await pressButtons('Pick a time');

  expect(navigationActions).toEqual([
    { type: 'POP_TO', name: 'CourtAvailability', params: { clubId: 'club-1', date: '2027-06-02' } },
  ]);
});

test('disables payment while offline', async () => {
  const { services } = await renderCheckout();
  await pressButtons('Continue');

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: 'Pay $20.00' })).toBeDisabled();
});

test('adds the confirmed booking to the calendar', async () => {
  const { services } = await renderCheckout(CONFIRMED);

  await pressButtons(/Add to calendar/);

  expect(services.calendar.events).toMatchObject([
    { title: 'Court 2 at Riverside Pickleball', start: '2027-06-03T10:00:00-05:00' },
  ]);
});
