import { screen } from '@testing-library/react-native';

import { buildMember, mockStaffClub, requireConfirmation } from '@test/builders/console';
import { createPage, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio, waitForRequestBodies } from '@test/userActions';

import { MemberHistoryScreen } from './MemberHistoryScreen';
import { MemberScreen } from './MemberScreen';

const MEMBER_PATH = '/clubs/club-1/members/user-2';
const params = { clubId: 'club-1', userId: 'user-2' };

function renderMember(overrides: Parameters<typeof buildMember>[0] = {}) {
  mockApi.get(MEMBER_PATH, buildMember(overrides));
  return renderScreen(MemberScreen, { params });
}

beforeEach(() => void mockStaffClub());

test('shows what is due and what is owed', async () => {
  await renderMember({ dueAmount: 2000, owedAmount: 800 });

  expect(await screen.findByText('$20.00 to collect · $8.00 to hand back')).toBeOnTheScreen();
});

test('hides the balance when rewards are off', async () => {
  await renderMember({ rewardBalance: null });

  await screen.findByText('Dana Cho');
  expect(screen.queryByText('Reward balance')).not.toBeOnTheScreen();
});

test('removes points as a negative adjustment', async () => {
  mockApi.post(`${MEMBER_PATH}/rewards`);
  await renderMember();
  await pressButton('Adjust');
  await selectRadio('Remove');
  await fillField('Points', '20');
  await fillField('Reason', 'Added twice');

  await pressButton('Remove points');

  expect(await waitForRequestBodies('POST', `${MEMBER_PATH}/rewards`)).toEqual([
    { id: expect.any(String), points: -20, reason: 'Added twice' },
  ]);
});

test('requires a reason for an adjustment', async () => {
  await renderMember();
  await pressButton('Adjust');
  await fillField('Points', '20');

  await pressButton('Add points');

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
});

test('suspends after confirmation', async () => {
  mockApi.patch(MEMBER_PATH, buildMember({ suspended: true }));
  await renderMember();
  await pressButton(/Stops new bookings/);

  await pressButton(/^Suspend$/);

  expect(await waitForRequestBodies('PATCH', MEMBER_PATH)).toEqual([{ suspended: true }]);
});

test('explains why the last staff member cannot be removed', async () => {
  mockApi.patch(MEMBER_PATH, replyWithError(409, 'last_staff_member'));
  await renderMember({ role: 'staff' });
  await pressButton(/Stays a member/);

  await pressButton(/^Remove from staff$/);

  expect(await screen.findByText(/needs at least one staff member/)).toBeOnTheScreen();
});

test('appoints a coach at the typed rate', async () => {
  mockApi.post('/clubs/club-1/coaches', {});
  await renderMember();
  await pressButton(/Appoint as coach/);
  await fillField('Hourly rate', '55');

  await pressButton('Appoint coach');

  expect(await waitForRequestBodies('POST', '/clubs/club-1/coaches')).toEqual([
    { email: 'dana@example.com', ratePerHour: 5500 },
  ]);
});

test('previews the lessons that removing a coach cancels', async () => {
  mockApi.post('/coaches/coach-1/remove', requireConfirmation);
  await renderMember({ coach: { id: 'coach-1', ratePerHour: 5500, published: true } });
  await pressButton(/Remove as coach/);

  await pressButton('Remove coach');

  expect(await screen.findByText('This affects 1 reservation')).toBeOnTheScreen();
});

test('marks a no-show in the history', async () => {
  const purchase = {
    receiptId: 'receipt-1',
    targetType: 'booking',
    title: 'Court 2',
    start: '2027-05-20T10:00:00-05:00',
    end: '2027-05-20T11:00:00-05:00',
    total: 2000,
    settlement: 'due',
    noShow: true,
  };
  mockApi.get(`${MEMBER_PATH}/purchases`, createPage([purchase]));

  await renderScreen(MemberHistoryScreen, { params });

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
});
