import { screen } from '@testing-library/react-native';

import type { Settlement } from '@/api/generated/api.schemas';
import { buildReceipt } from '@test/builders/payments';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ReceiptsScreen } from './ReceiptsScreen';

test.each<[Settlement, string]>([
  ['due', 'Pay at the club'],
  ['collected', 'Paid'],
  ['writtenOff', 'Waived'],
  ['voided', 'Cancelled'],
  ['owed', 'Refund at the club'],
  ['returned', 'Refunded'],
])('labels a %s payment "%s"', async (settlement, expectedLabel) => {
  mockApi.get('/me/receipts', createPage([buildReceipt({ settlement })]));

  await renderScreen(ReceiptsScreen);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('opens a receipt', async () => {
  mockApi.get('/me/receipts', createPage([buildReceipt()]));
  const { navigationActions } = await renderScreen(ReceiptsScreen);

  await pressButton(/Court 2/);

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'ReceiptDetail', params: { receiptId: 'receipt-1' } },
  ]);
});

test('shows the empty state', async () => {
  mockApi.get('/me/receipts', createPage([]));

  await renderScreen(ReceiptsScreen);

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
});

test('mounts only the first rows of 1,000 receipts', async () => {
  const receipts = Array.from({ length: 1_000 }, (_, index) =>
    buildReceipt({ id: `receipt-${index}` }),
  );
  mockApi.get('/me/receipts', createPage(receipts));

  await renderScreen(ReceiptsScreen);

  expect(await screen.findAllByRole('button', { name: /Court 2/ })).toHaveLength(12);
});
