import { buildBookingReceipt } from '@test/builders/bookings';

import { describeRefund } from './refundText';

test('a card refund states the amount and both point changes', () => {
  const receipt = buildBookingReceipt({ total: 2100, redeemedPoints: 420, earnedPoints: 21 });
  expect(describeRefund(receipt, 'USD')).toBe(
    "You'll get $21.00 back. We'll return the 420 points you used. We'll take back the 21 points you earned.",
  );
});

test('money collected at the club is returned there', () => {
  const receipt = buildBookingReceipt({ settlementMode: 'atClub', earnedPoints: 0 });
  expect(describeRefund(receipt, 'USD')).toBe("You'll get $28.00 back at the club's front desk.");
});

test('an amount that is still due promises no money and takes no points', () => {
  const receipt = buildBookingReceipt({ settlementMode: 'atClub', settlement: 'due' });
  expect(describeRefund(receipt, 'USD')).toBe(
    "You haven't paid anything, and you won't owe anything.",
  );
});
