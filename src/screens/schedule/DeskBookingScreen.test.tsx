import { screen } from '@testing-library/react-native';

import { buildMember } from '@test/builders/console';
import { buildReservation, buildSchedule, SCHEDULE_DATE } from '@test/builders/schedule';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio, waitForRequestBodies } from '@test/userActions';

import { DeskBookingScreen } from './DeskBookingScreen';

const BOOKINGS_PATH = '/clubs/club-1/bookings';

async function renderForm(conflicts: string[] = []) {
  const { courtId, start, end } = buildReservation();
  mockApi.get('/clubs/club-1/schedule', buildSchedule());
  mockApi.get('/clubs/club-1/members', createPage([buildMember()]));
  mockApi.post(BOOKINGS_PATH, { bookingIds: ['booking-1'], conflicts });
  await renderScreen(DeskBookingScreen, {
    params: { clubId: 'club-1', date: SCHEDULE_DATE, courtId, start, end },
  });
}

test('asks for a member before booking', async () => {
  await renderForm();

  await pressButton('Book court');

  expect(await screen.findByText('Pick a member.')).toBeOnTheScreen();
});

test('books for a caller by name alone', async () => {
  await renderForm();
  await selectRadio(/Dana Cho/);
  await selectRadio('A caller');
  await fillField("Caller's name", 'Pat Lee');

  await pressButton('Book court');

  const [body] = await waitForRequestBodies('POST', BOOKINGS_PATH);
  expect(body).toMatchObject({ guestName: 'Pat Lee' });
  expect(body).not.toHaveProperty('userId');
});

test('lists the weeks that could not be booked', async () => {
  await renderForm(['2099-06-10T10:00:00-05:00']);
  await selectRadio(/Dana Cho/);

  await pressButton('Book court');

  expect(await screen.findByText(/Jun 10, 10:00 AM/)).toBeOnTheScreen();
});
