import { screen, waitFor } from '@testing-library/react-native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { buildCoachRequest } from '@test/builders/coaching';
import { buildReceipt } from '@test/builders/payments';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { CoachRequestDetailScreen } from './CoachRequestDetailScreen';

function renderRequest(overrides: Partial<CoachRequest>) {
  mockApi.get('/coach-requests/request-1', buildCoachRequest(overrides));
  return renderScreen(CoachRequestDetailScreen, { params: { requestId: 'request-1' } });
}

test('accepting a proposed time opens Checkout', async () => {
  mockApi.post('/coach-requests/request-1/accept', buildCoachRequest({ status: 'accepted' }));
  const { navigationActions } = await renderRequest({ status: 'proposed', canAnswer: true });

  await pressButton('Accept');

  const params = { targetType: 'coaching', targetId: 'request-1' };
  await waitFor(() => expect(navigationActions).toMatchObject([{ name: 'Checkout', params }]));
});

test('states the refund before cancelling a paid lesson', async () => {
  mockApi.get('/receipts/receipt-1', buildReceipt({ total: 6000 }));
  await renderRequest({ status: 'paid', courtLabel: 'Court 8', receiptId: 'receipt-1' });

  await pressButton('Cancel lesson');

  expect(await screen.findByText(/You'll get \$60\.00 back/)).toBeOnTheScreen();
});

test('offers no cancellation after the deadline', async () => {
  await renderRequest({ status: 'paid', courtLabel: 'Court 8', canCancel: false });

  expect(await screen.findByText("It's too late to cancel this lesson.")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel lesson' })).toBeNull();
});
