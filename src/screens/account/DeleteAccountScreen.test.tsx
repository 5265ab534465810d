import { screen, waitFor } from '@testing-library/react-native';

import type { DeletionBlocker, DeletionItem, DeletionPreview } from '@/api/generated/api.schemas';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { DeleteAccountScreen } from './DeleteAccountScreen';

const club = { clubId: 'club-1', clubName: 'Riverside', currency: 'USD' };
const paymentDue: DeletionBlocker = { ...club, reason: 'paymentDue', amount: 2100 };
const paidBooking: DeletionItem = {
  ...club,
  targetType: 'booking',
  targetId: 'booking-1',
  title: 'Court 2',
  start: '2027-06-03T10:00:00-05:00',
  outcome: 'cancelled',
  amount: 2000,
  isPaidAtClub: false,
};

function mockPreview(overrides: Partial<DeletionPreview> = {}) {
  const preview = { blockers: [], items: [], clubCount: 0, crewCount: 0, rewardPoints: 0 };
  mockApi.get('/me/deletion-preview', { ...preview, ...overrides });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('shows what will be cancelled and refunded', async () => {
  mockPreview({ items: [paidBooking] });

  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText('Will be cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Court 2')).toBeOnTheScreen();
  expect(screen.getByText('$20.00 refund')).toBeOnTheScreen();
});

test('says when an item is past its deadline', async () => {
  mockPreview({ items: [{ ...paidBooking, outcome: 'notRefunded' }] });

  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText('No refund')).toBeOnTheScreen();
  expect(screen.queryByText('Will be cancelled')).not.toBeOnTheScreen();
});

test('shows the memberships and points that are lost', async () => {
  mockPreview({ clubCount: 2, crewCount: 1, rewardPoints: 500 });

  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText('You leave 2 clubs and 1 crew')).toBeOnTheScreen();
  expect(screen.getByText('You lose 500 reward points')).toBeOnTheScreen();
});

test('disables deletion while money is due', async () => {
  mockPreview({ blockers: [paymentDue] });

  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText('$21.00 is due at Riverside')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('removes the auth token after deletion', async () => {
  mockPreview();
  mockApi.delete('/me');
  const { services } = await renderScreen(DeleteAccountScreen);

  await confirmDeletion();

  await waitFor(async () => expect(await services.tokenStore.load()).toBeNull());
});

test('shows the reason when the server refuses', async () => {
  mockPreview();
  mockApi.delete('/me', replyWithError(409, 'balance_unsettled'));
  const { services } = await renderScreen(DeleteAccountScreen);

  await confirmDeletion();

  expect(await screen.findByText(/Settle up with your clubs/)).toBeOnTheScreen();
  expect(await services.tokenStore.load()).not.toBeNull();
});
