import { screen, waitFor } from '@testing-library/react-native';

import type { Booking } from '@/api/generated/api.schemas';
import { buildBooking, buildHold, OPEN_HOLD_CHECKOUT } from '@test/builders/bookings';
import { createPage, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { BookingDetailScreen } from './BookingDetailScreen';

const PAST_BOOKING = buildBooking({ upcoming: false, canCancel: false });

async function renderDetail(booking: Booking, upcomingBookings: Booking[] = []) {
  mockApi.get('/me/bookings', createPage(upcomingBookings));
  mockApi.get(`/bookings/${booking.id}`, booking);
  const result = await renderScreen(BookingDetailScreen, { params: { bookingId: booking.id } });
  await screen.findByText('Thursday, June 3');
  return result;
}

test("Book again holds the server's next weekly time and opens Checkout", async () => {
  mockApi.post('/bookings', buildHold());
  const { navigationActions } = await renderDetail(PAST_BOOKING);

  await pressButton('Book again');

  await waitFor(() => expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]));
  expect(mockApi.getRequests('POST', '/bookings')[0]?.body).toEqual({
    courtId: 'court-1',
    start: '2027-06-10T10:00:00-05:00',
    end: '2027-06-10T11:00:00-05:00',
  });
});

test('Book again offers an alert when the whole day is taken', async () => {
  mockApi.post('/bookings', replyWithError(409, 'slot_taken'));
  mockApi.get('/courts/court-1/alternatives', { items: [] });
  await renderDetail(PAST_BOOKING);

  await pressButton('Book again');

  expect(await screen.findByRole('button', { name: 'Alert me if a court opens' })).toBeEnabled();
});

test('a booking that the player has already repeated leads to the new one', async () => {
  const repeat = buildBooking({ id: 'booking-2', ...PAST_BOOKING.rebooking });
  const { navigationActions } = await renderDetail(PAST_BOOKING, [repeat]);

  await pressButton('View booking');

  expect(navigationActions).toMatchObject([
    { type: 'PUSH', name: 'BookingDetail', params: { bookingId: 'booking-2' } },
  ]);
});

test('a booking that cannot be repeated leads to the grid', async () => {
  const { navigationActions } = await renderDetail({ ...PAST_BOOKING, rebooking: null });

  await pressButton('Book another time');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'CourtAvailability', params: { clubId: 'club-1' } },
  ]);
});

test('the receipt row opens the receipt', async () => {
  const { navigationActions } = await renderDetail(buildBooking());

  await pressButton(/Receipt/);

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'ReceiptDetail', params: { receiptId: 'receipt-1' } },
  ]);
});
