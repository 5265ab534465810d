import { screen } from '@testing-library/react-native';

import type { Club, RewardEntry } from '@/api/generated/api.schemas';
import { buildClub } from '@test/builders/clubs';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { RewardHistoryScreen } from './RewardHistoryScreen';

const REDEMPTION: RewardEntry = {
  id: 'entry-1',
  points: -200,
  reason: 'redeemed',
  receiptId: 'receipt-1',
  description: 'Court 2',
  actorName: null,
  createdAt: '2027-06-01T07:00:00-05:00',
};

function renderRewards(club: Partial<Club> = {}) {
  mockApi.get('/clubs/club-1', buildClub(club));
  mockApi.get('/clubs/club-1/rewards', createPage([REDEMPTION]));
  return renderScreen(RewardHistoryScreen, { params: { clubId: 'club-1' } });
}

test("shows the balance, its value and the club's rules", async () => {
  await renderRewards({ rewardBalance: 500, rewardValue: 2500 });

  expect(await screen.findByText('500')).toBeOnTheScreen();
  expect(screen.getByText('Worth $25.00')).toBeOnTheScreen();
  expect(screen.getByText('Earn 1 point for every $1')).toBeOnTheScreen();
  expect(screen.getByText('Get $1 off for 20 points')).toBeOnTheScreen();
});

test('explains a negative balance', async () => {
  await renderRewards({ rewardBalance: -12 });

  expect(await screen.findByText(/once you're above zero/)).toBeOnTheScreen();
});

test('shows the history without a balance when rewards are off', async () => {
  await renderRewards({ rewardBalance: null });

  expect(await screen.findByText('−200')).toBeOnTheScreen();
  expect(screen.queryByText('Your points')).not.toBeOnTheScreen();
});

test("opens an entry's receipt", async () => {
  const { navigationActions } = await renderRewards();

  await pressButton(/Used at checkout/);

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'ReceiptDetail', params: { receiptId: 'receipt-1' } },
  ]);
});
