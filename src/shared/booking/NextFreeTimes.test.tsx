import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildHold, buildOffer, OPEN_HOLD_CHECKOUT } from '@test/builders/bookings';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { NextFreeTimes } from './NextFreeTimes';

function TwoClubs() {
  return (
    <>
      <NextFreeTimes clubId="club-1" />
      <NextFreeTimes clubId="club-2" />
    </>
  );
}

const createHour = (date: string, hour: number) => ({
  start: `${date}T${hour}:00:00-05:00`,
  end: `${date}T${hour + 1}:00:00-05:00`,
});

beforeEach(() => {
  const items = [
    buildOffer(createHour('2020-06-03', 10)),
    buildOffer(createHour('2100-06-03', 11)),
    buildOffer({ ...createHour('2100-06-03', 12), clubId: 'club-2' }),
  ];
  mockApi.get('/me/free-times', { items });
});

test('one request serves every club', async () => {
  await renderScreen(TwoClubs);

  expect(await screen.findByText('11:00 AM')).toBeOnTheScreen();
  expect(await screen.findByText('12:00 PM')).toBeOnTheScreen();
  expect(mockApi.getRequests('GET', '/me/free-times')).toHaveLength(1);
});

test('a time that has started is not offered', async () => {
  await renderScreen(TwoClubs);

  await screen.findByText('11:00 AM');
  expect(screen.queryByText('10:00 AM')).toBeNull();
});

test('a press holds the court and opens Checkout', async () => {
  mockApi.post('/bookings', buildHold());
  const { navigationActions } = await renderScreen(TwoClubs);

  await fireEvent.press(await screen.findByText('11:00 AM'));

  await waitFor(() => expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]));
});
