import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Booking } from '@/api/generated/api.schemas';
import {
  buildBooking,
  buildBookingReceipt,
  buildHold,
  buildSlotAlert,
  OPEN_HOLD_CHECKOUT,
  toClubTime,
} from '@test/builders/bookings';
import { createPage, dropConnection, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { BookingsScreen } from './BookingsScreen';

const CANCEL_PATH = '/bookings/booking-1/cancel';
const CANCELLED_BOOKING = buildBooking({
  status: 'cancelled',
  upcoming: false,
  receipt: buildBookingReceipt({ status: 'refunded', settlement: 'returned' }),
});

function mockBookings(bookings: Booking[]) {
  mockApi.get('/me/bookings', ({ query }) =>
    createPage(bookings.filter(({ upcoming }) => upcoming === (query.scope === 'upcoming'))),
  );
}

function renderBookings(bookings: Booking[]) {
  mockBookings(bookings);
  return renderScreen(BookingsScreen);
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('an empty history leads to the court search', async () => {
  const { navigationActions } = await renderBookings([]);
  await screen.findByText('No bookings yet');

  await pressButton('Book a court');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'Tabs', params: { screen: 'Play', params: { view: 'courts' } } },
  ]);
});

test('Retry loads the bookings after a failure', async () => {
  mockApi.get('/me/bookings', dropConnection);
  await renderScreen(BookingsScreen);
  const retryButton = await findButton('Retry');
  mockBookings([buildBooking()]);

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Court 1 · Riverside Pickleball')).toBeOnTheScreen();
});

test('a booking shows the amount charged after its discount', async () => {
  await renderBookings([buildBooking({ receipt: buildBookingReceipt({ total: 1400 }) })]);

  expect(await screen.findByText(/^10:00–11:00 AM.* · \$14\.00$/)).toBeOnTheScreen();
});

test('a hold resumes its checkout', async () => {
  const { navigationActions } = await renderBookings([buildHold()]);

  await pressButton('Finish checkout');

  expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]);
});

test('Cancel states the refund before it sends anything', async () => {
  await renderBookings([buildBooking()]);

  await pressButton('Cancel');

  expect(screen.getByText(/You'll get \$28\.00 back/)).toBeOnTheScreen();
  expect(mockApi.getRequests('POST', CANCEL_PATH)).toEqual([]);
});

test('a cancelled booking is listed as refunded', async () => {
  mockApi.post(CANCEL_PATH, CANCELLED_BOOKING);
  await renderBookings([buildBooking()]);
  await pressButton('Cancel');
  mockBookings([CANCELLED_BOOKING]);

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('a refused cancellation shows its cause', async () => {
  mockApi.post(CANCEL_PATH, replyWithError(409, 'cancel_deadline_passed'));
  await renderBookings([buildBooking()]);
  await pressButton('Cancel');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText("It's too close to the start to cancel.")).toBeOnTheScreen();
});

test('Cancel is disabled after the deadline, with the reason', async () => {
  await renderBookings([buildBooking({ canCancel: false })]);

  expect(await findButton('Cancel')).toBeDisabled();
  expect(screen.getByText("It's too late to cancel this booking.")).toBeOnTheScreen();
});

test('Add to calendar sends the court, time and address', async () => {
  const { services } = await renderBookings([buildBooking()]);

  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(services.calendar.events).toEqual([
    {
      title: 'Court 1 at Riverside Pickleball',
      start: toClubTime('10:00'),
      end: toClubTime('11:00'),
      location: '100 River Road, Austin',
    },
  ]);
});

test('Book a court is disabled offline', async () => {
  const { services } = await renderBookings([buildBooking()]);
  await screen.findByText('Confirmed');

  await act(() => services.networkStatus.setOnline(false));

  expect(await findButton('Book a court')).toBeDisabled();
});

test('Stop removes a slot alert', async () => {
  mockApi.get('/me/slot-alerts', { items: [buildSlotAlert()] });
  mockApi.delete('/slot-alerts/alert-1', () => mockApi.get('/me/slot-alerts', { items: [] }));
  await renderBookings([]);

  await pressButton(/^Stop watching/);

  await waitFor(() => expect(screen.queryByText('Watching')).toBeNull());
});

test('only the first rows of 1,000 past bookings are mounted', async () => {
  const bookings = Array.from({ length: 1000 }, (_, index) =>
    buildBooking({ id: `booking-${index}`, courtLabel: `Court ${index}`, upcoming: false }),
  );

  await renderBookings(bookings);

  await screen.findByText('Court 0 · Riverside Pickleball');
  expect(screen.queryByText('Court 100 · Riverside Pickleball')).toBeNull();
});
