import { screen } from '@testing-library/react-native';

import type { Reservation, Schedule } from '@/api/generated/api.schemas';
import { mockStaffClub } from '@test/builders/console';
import { buildReservation, buildSchedule, SCHEDULE_DATE } from '@test/builders/schedule';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, waitForRequestBodies } from '@test/userActions';

import { ScheduleScreen } from './ScheduleScreen';

async function openBooking(reservations: Reservation[], overrides: Partial<Schedule> = {}) {
  mockStaffClub({ today: SCHEDULE_DATE });
  mockApi.get('/clubs/club-1/schedule', { ...buildSchedule(reservations), ...overrides });
  await renderScreen(ScheduleScreen, { params: { clubId: 'club-1' } });
  await pressButton(/Dana Cho/);
}

test('collects a due payment from its booking', async () => {
  mockApi.post('/clubs/club-1/desk/settlements', {});
  await openBooking([buildReservation()]);

  await pressButton('Collect $20.00');

  expect(await waitForRequestBodies('POST', '/clubs/club-1/desk/settlements')).toEqual([
    { action: 'collect', paymentIds: ['payment-1'] },
  ]);
});

test('offers no move to a court that is taken', async () => {
  const other = buildReservation({ id: 'booking-2', courtId: 'court-2', title: 'Sam Kim' });
  await openBooking([buildReservation(), other]);

  await pressButton(/Move to another court/);

  expect(screen.queryByRole('radio', { name: /Court 2/ })).toBeNull();
});

test('states the refund before cancelling a paid booking', async () => {
  await openBooking([
    buildReservation({ payment: { id: 'payment-1', amount: 2000, settlement: 'collected' } }),
  ]);

  await pressButton(/Cancel booking/);

  expect(await screen.findByText(/Dana Cho gets \$20\.00 back/)).toBeOnTheScreen();
});

test('offers no no-show before the booking starts', async () => {
  await openBooking([buildReservation()]);

  await screen.findByRole('button', { name: /Cancel booking/ });

  expect(screen.queryByRole('button', { name: /no-show/ })).toBeNull();
});

test('offers no move once the booking has ended', async () => {
  const period = { start: '2020-06-03T10:00:00-05:00', end: '2020-06-03T10:30:00-05:00' };
  const slots = [{ ...period, price: 1000, ended: true, closed: false }];
  await openBooking([buildReservation(period)], { slots });

  await screen.findByRole('button', { name: /Mark as no-show/ });

  expect(screen.queryByRole('button', { name: /Move to another court/ })).toBeNull();
});

async function openClosedDay() {
  const schedule = buildSchedule();
  const slots = schedule.slots.map((slot) => ({ ...slot, price: 0, ended: true, closed: true }));
  mockStaffClub({ today: SCHEDULE_DATE });
  mockApi.get('/clubs/club-1/schedule', { ...schedule, slots });
  await renderScreen(ScheduleScreen, { params: { clubId: 'club-1' } });
}

test('labels a slot outside the opening hours as closed', async () => {
  await openClosedDay();

  expect(await screen.findByLabelText(/Court 1, 10:00.AM, Closed/)).toBeDisabled();
});

test('does not prompt for a booking on a closed day', async () => {
  await openClosedDay();

  expect(await screen.findByText('Closed on this day')).toBeOnTheScreen();
  expect(screen.queryByText('Tap free slots to start')).toBeNull();
});
