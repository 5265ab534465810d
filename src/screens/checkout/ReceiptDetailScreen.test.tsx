import { screen } from '@testing-library/react-native';

import type { Receipt } from '@/api/generated/api.schemas';
import { buildReceipt } from '@test/builders/payments';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ReceiptDetailScreen } from './ReceiptDetailScreen';

function renderReceipt(overrides: Partial<Receipt> = {}) {
  mockApi.get('/receipts/receipt-1', buildReceipt(overrides));
  return renderScreen(ReceiptDetailScreen, { params: { receiptId: 'receipt-1' } });
}

test('explains what a refund did to the money and the points', async () => {
  await renderReceipt({
    settlement: 'returned',
    redeemedPoints: 200,
    refundedAt: '2027-06-02T08:00:00-05:00',
  });

  expect(await screen.findByText('$20.00 was refunded to the way you paid.')).toBeOnTheScreen();
  expect(
    screen.getByText('We removed the 20 points you earned. You got 200 points back.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Refunded Jun 2, 2027 at 8:00 AM/)).toBeOnTheScreen();
});

test('promises points only on payment while the amount is due', async () => {
  await renderReceipt({ settlement: 'due', settlementMode: 'atClub' });

  expect(await screen.findByText("You'll earn 20 points when you pay.")).toBeOnTheScreen();
});

test('shares the receipt as text', async () => {
  const { services } = await renderReceipt();

  await pressButton('Share receipt');

  expect(services.shareSheet.texts).toEqual([
    expect.stringContaining('Court, 2 × 30 min: $20.00\nTotal: $20.00 (Paid)'),
  ]);
});
