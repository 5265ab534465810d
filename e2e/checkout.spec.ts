import { bookCourt, holdCourt, NEXT_DAY_PERIOD } from './support/bookings';
import { pressButtons } from './support/buttons';
import { createClubWithMember, getRewardBalance } from './support/clubs';
import {
  configurePaymentGateway,
  getPaymentGatewayCalls,
  setServerTime,
} from './support/devServer';
import { expect, test } from './support/fixtures';

const getCheckoutPath = (bookingId: string) => `/checkout/booking/${bookingId}`;

test('acceptance check 7: cancelling 30 hours ahead refunds, reverses the points and marks the receipt', async ({
  page,
  openApp,
}) => {
  const { club, player } = await createClubWithMember();
  const { receipt } = await bookCourt(player, club, NEXT_DAY_PERIOD);
  expect(await getRewardBalance(player, club)).toBe(20);
  await openApp(player, '/activity/bookings');

  await pressButtons(page, 'Cancel', 'Yes, cancel it');
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await page
    .getByRole('button', { name: /\$20\.00 Refunded/ })
    .last()
    .click();

  await expect(page.getByText('$20.00 was refunded to the way you paid.')).toBeVisible();
  await expect(page.getByText('We removed the 20 points you earned.')).toBeVisible();
  expect(await getRewardBalance(player, club)).toBe(0);
  expect((await getPaymentGatewayCalls()).refunds).toContainEqual({
    providerRef: `fake-${receipt.paymentId}`,
  });
});

test('acceptance check 8: 500 points cover only half of 20.00', async ({ page, openApp }) => {
  const { club, player } = await createClubWithMember(500);
  await openApp(player, getCheckoutPath((await holdCourt(player, club)).id));

  await pressButtons(page, 'Continue');
  await expect(page.getByRole('radio', { name: 'Use 200 points Save $10.00' })).toBeChecked();
  await pressButtons(page, 'Continue', 'Pay $10.00');

  await expect(page.getByText('You paid $10.00.')).toBeVisible();
  expect(await getRewardBalance(player, club)).toBe(310);
});

test('a refused payment keeps the hold and succeeds on retry', async ({ page, openApp }) => {
  const { club, player } = await createClubWithMember();
  await configurePaymentGateway(2000);
  await openApp(player, getCheckoutPath((await holdCourt(player, club)).id));
  await pressButtons(page, 'Continue', 'Pay $20.00');
  await expect(page.getByText('Your payment was declined')).toBeVisible();

  await configurePaymentGateway(null);
  await pressButtons(page, 'Try again');

  await expect(page.getByText('Court booked').first()).toBeVisible();
  await expect(page.getByText('You paid $20.00.')).toBeVisible();
});

test('an abandoned checkout resumes from Bookings', async ({ page, openApp }) => {
  const { club, player } = await createClubWithMember();
  await holdCourt(player, club);
  await openApp(player, '/activity/bookings');

  await pressButtons(page, 'Finish checkout', 'Continue', 'Pay $20.00', 'Done');

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});

test('a charge that outlasts the request confirms by itself', async ({ page, openApp }) => {
  const { club, player } = await createClubWithMember();
  await configurePaymentGateway(null, 12_000);
  await openApp(player, getCheckoutPath((await holdCourt(player, club)).id));

  await pressButtons(page, 'Continue', 'Pay $20.00');

  await expect(page.getByText('Your payment is going through')).toBeVisible();
  await expect(page.getByText('You paid $20.00.')).toBeVisible();
});

test('paying after the hold has expired leads back to the courts', async ({ page, openApp }) => {
  const { club, player } = await createClubWithMember();
  await openApp(player, getCheckoutPath((await holdCourt(player, club)).id));
  await pressButtons(page, 'Continue');
  await setServerTime('2027-06-01T07:10:00-05:00');

  await pressButtons(page, 'Pay $20.00');
  await expect(page.getByText('Nothing was charged.', { exact: true })).toBeVisible();
  await pressButtons(page, 'Pick a time');

  await expect(page.getByRole('heading', { name: 'Book a court' })).toBeVisible();
});
