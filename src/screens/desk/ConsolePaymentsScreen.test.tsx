import { screen, userEvent } from '@testing-library/react-native';

import type { DeskBalance, DeskEvent } from '@/api/generated/api.schemas';
import { buildClub } from '@test/builders/clubs';
import { createPage, dropConnection, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { ConsolePaymentsScreen } from './ConsolePaymentsScreen';

const BALANCES_PATH = '/clubs/club-1/desk/balances';
const SETTLEMENTS_PATH = '/clubs/club-1/desk/settlements';
const BALANCE: DeskBalance = {
  userId: 'user-2',
  playerName: 'Leo Barros',
  total: 2800,
  payments: [
    {
      id: 'today',
      targetType: 'booking',
      title: 'Court 2',
      start: '2027-06-01T18:00:00-05:00',
      amount: 2000,
    },
    {
      id: 'later',
      targetType: 'session',
      title: 'Sunday Social',
      start: '2027-06-06T09:00:00-05:00',
      amount: 800,
    },
  ],
};

async function renderPayments() {
  mockApi.get('/clubs/club-1', buildClub());
  mockApi.get('/clubs/club-1/desk/totals', { dueAmount: 2800, owedAmount: 0 });
  mockApi.get(BALANCES_PATH, ({ query }) => createPage(query.search ? [] : [BALANCE]));
  mockApi.post(SETTLEMENTS_PATH);
  await renderScreen(ConsolePaymentsScreen, { params: { clubId: 'club-1' } });
  await screen.findByText('Leo Barros');
}

const listSettlements = () => mockApi.getRequestBodies('POST', SETTLEMENTS_PATH);

test('collects what is due up to today by default', async () => {
  await renderPayments();
  await pressButton(/Leo Barros/);

  await pressButton('Mark $20.00 collected');

  expect(await screen.findByText('$20.00 collected')).toBeOnTheScreen();
  expect(listSettlements()).toEqual([{ paymentIds: ['today'], action: 'collect' }]);
});

test('adds a later payment to the amount', async () => {
  await renderPayments();
  await pressButton(/Leo Barros/);

  await userEvent.press(screen.getByRole('checkbox', { name: /Sunday Social/ }));

  expect(screen.getByRole('button', { name: 'Mark $28.00 collected' })).toBeEnabled();
});

test('writes off only after a confirmation', async () => {
  await renderPayments();
  await pressButton(/Leo Barros/);
  await pressButton('Write off');
  expect(listSettlements()).toEqual([]);

  await pressButton('Write off $20.00');

  await screen.findByText('$20.00 written off');
  expect(listSettlements()).toEqual([{ paymentIds: ['today'], action: 'writeOff' }]);
});

test('returns everything that is owed by default', async () => {
  await renderPayments();
  await selectRadio('To return');
  await pressButton(/Leo Barros/);

  await pressButton('Mark $28.00 returned');

  await screen.findByText('$28.00 returned');
  expect(listSettlements()).toEqual([{ paymentIds: ['today', 'later'], action: 'return' }]);
});

test('keeps the sheet open when the request fails', async () => {
  await renderPayments();
  mockApi.post(SETTLEMENTS_PATH, dropConnection);
  await pressButton(/Leo Barros/);

  await pressButton('Mark $20.00 collected');

  expect(await screen.findByText(/can't reach Dinkline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark $20.00 collected' })).toBeEnabled();
});

test('closes the sheet when a payment has changed meanwhile', async () => {
  await renderPayments();
  mockApi.post(SETTLEMENTS_PATH, replyWithError(409, 'invalid_state'));
  await pressButton(/Leo Barros/);

  await pressButton('Mark $20.00 collected');

  expect(await screen.findByText(/has changed since you opened it/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('says when a search matches nobody', async () => {
  await renderPayments();

  await userEvent.type(screen.getByLabelText('Search by name'), 'Zed');

  expect(await screen.findByText('No one by that name')).toBeOnTheScreen();
});

test('the activity names the staff member', async () => {
  const event: DeskEvent = {
    id: 1,
    kind: 'writtenOff',
    amount: 2000,
    title: 'Court 2',
    playerName: 'Leo Barros',
    actorName: 'Owen Hart',
    createdAt: '2027-06-01T07:00:00-05:00',
  };
  mockApi.get('/clubs/club-1/desk/activity', createPage([event]));
  await renderPayments();

  await selectRadio('Activity');

  expect(await screen.findByText(/^Written off by Owen H\. · 7:00 AM/)).toBeOnTheScreen();
});
