import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAvailability,
  buildBooking,
  buildCourts,
  buildHold,
  buildOffer,
  buildSlotAlert,
  OPEN_HOLD_CHECKOUT,
  toClubTime,
} from '@test/builders/bookings';
import { createPage, dropConnection, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { CourtAvailabilityScreen } from './CourtAvailabilityScreen';

const AVAILABILITY_PATH = '/clubs/club-1/availability';
const TEN_TO_ELEVEN_TAKEN = buildAvailability({ courts: buildCourts(2, [2, 3]) });

async function renderGrid(availability = buildAvailability()) {
  mockApi.get(AVAILABILITY_PATH, availability);
  const result = await renderScreen(CourtAvailabilityScreen, { params: { clubId: 'club-1' } });
  await screen.findByText('Riverside Pickleball');
  return result;
}

const queryCell = (name: string) => screen.queryByRole('checkbox', { name: new RegExp(name) });
const getCell = (name: string) => screen.getByRole('checkbox', { name: new RegExp(name) });

test('a selected range shows the sum of its slot prices', async () => {
  await renderGrid();

  await fireEvent.press(getCell('Court 2, 9:30 AM'));
  await fireEvent.press(getCell('Court 2, 10:30 AM'));

  expect(screen.getByText('Court 2 · $38.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Thu 9:30–11:00 AM/)).toBeOnTheScreen();
});

test('Continue holds the selection and opens Checkout', async () => {
  mockApi.post('/bookings', buildHold());
  const { navigationActions } = await renderGrid();
  await fireEvent.press(getCell('Court 2, 9:30 AM'));

  await pressButton('Continue');

  await waitFor(() => expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]));
  expect(mockApi.getRequestBodies('POST', '/bookings')).toEqual([
    { courtId: 'court-2', start: toClubTime('09:30'), end: toClubTime('10:00') },
  ]);
});

test("reloads the user's bookings when a hold gets no response", async () => {
  mockApi.get('/me/bookings', createPage([]));
  mockApi.post('/bookings', dropConnection);
  await renderGrid();
  await fireEvent.press(getCell('Court 1, 10:00 AM'));

  await pressButton('Continue');

  await waitFor(() => expect(mockApi.getRequests('GET', '/me/bookings')).toHaveLength(2));
});

test('consecutive taken slots form one block with no cells', async () => {
  await renderGrid(TEN_TO_ELEVEN_TAKEN);

  expect(screen.getByRole('button', { name: 'Court 1, 10:00–11:00 AM, Taken' })).toBeOnTheScreen();
  expect(queryCell('Court 1, 10:30 AM')).toBeNull();
});

test('slots that have started are left out', async () => {
  const slots = buildAvailability().slots.map((slot, index) => ({ ...slot, past: index === 0 }));

  await renderGrid(buildAvailability({ slots }));

  expect(queryCell('Court 1, 9:00 AM')).toBeNull();
  expect(getCell('Court 1, 9:30 AM')).toBeOnTheScreen();
});

test("the user's own booking is marked and opens its detail", async () => {
  mockApi.get('/me/bookings', createPage([buildBooking()]));
  const { navigationActions } = await renderGrid(TEN_TO_ELEVEN_TAKEN);

  await pressButton('Court 1, 10:00–11:00 AM, Yours');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'BookingDetail', params: { bookingId: 'booking-1' } },
  ]);
});

test("the user's own hold is selected and can be extended", async () => {
  mockApi.get('/me/bookings', createPage([buildHold()]));
  await renderGrid(TEN_TO_ELEVEN_TAKEN);
  await screen.findByText('Court 1 · $28.00');

  await fireEvent.press(getCell('Court 1, 11:00 AM'));

  expect(screen.getByText('Court 1 · $42.00')).toBeOnTheScreen();
});

test('a press re-renders only the cells whose selection changes', async () => {
  await renderGrid();
  await fireEvent.press(getCell('Court 1, 9:00 AM'));
  const previousProps = new Set(screen.getAllByRole('checkbox').map(({ props }) => props));

  await fireEvent.press(getCell('Court 1, 9:30 AM'));

  // A render gives an element a new props object.
  const renderedCells = screen
    .getAllByRole('checkbox')
    .filter(({ props }) => !previousProps.has(props));
  expect(renderedCells).toHaveLength(1);
  expect(renderedCells[0]).toHaveAccessibleName('Court 1, 9:30 AM, $10');
});

test('only the first columns of 24 courts are mounted', async () => {
  await renderGrid(buildAvailability({ courts: buildCourts(24) }));

  expect(getCell('Court 1, 9:00 AM')).toBeOnTheScreen();
  expect(queryCell('Court 24, 9:00 AM')).toBeNull();
});

test('the date strip loads another day', async () => {
  await renderGrid();
  mockApi.get(AVAILABILITY_PATH, buildAvailability({ date: '2027-06-06', slots: [] }));

  await selectRadio('Sunday, June 6');

  expect(await screen.findByText('Closed on Sundays')).toBeOnTheScreen();
  expect(mockApi.getRequests('GET', AVAILABILITY_PATH).at(-1)?.query).toEqual({
    date: '2027-06-06',
  });
});

test('a failed day offers Retry and keeps the date strip', async () => {
  await renderGrid();
  mockApi.get(AVAILABILITY_PATH, dropConnection);

  await selectRadio('Friday, June 4');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Friday, June 4' })).toBeChecked();
});

test('Continue is disabled offline', async () => {
  const { services } = await renderGrid();
  await fireEvent.press(getCell('Court 1, 9:00 AM'));

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a slot conflict offers alternatives that book in one press', async () => {
  mockApi.post('/bookings', replyWithError(409, 'slot_taken'));
  mockApi.get('/courts/court-1/alternatives', { items: [buildOffer()] });
  const { navigationActions } = await renderGrid();
  await fireEvent.press(getCell('Court 1, 10:00 AM'));
  await pressButton('Continue');
  await screen.findByText('That time is taken');
  mockApi.post('/bookings', buildHold());

  await pressButton('Book Court 2 at 11:00 AM, $28');

  await waitFor(() => expect(navigationActions).toEqual([OPEN_HOLD_CHECKOUT]));
});

test('a refused hold shows its cause', async () => {
  const details = { maxActiveBookings: 4 };
  mockApi.post('/bookings', replyWithError(409, 'booking_limit_reached', { details }));
  await renderGrid();
  await fireEvent.press(getCell('Court 1, 10:00 AM'));

  await pressButton('Continue');

  expect(await screen.findByText(/You can have 4 upcoming bookings/)).toBeOnTheScreen();
});

test.each([
  ['every court when none is free', toClubTime('11:00'), null],
  ['that court when another is free', toClubTime('10:00'), 'court-1'],
])('an alert on a taken block watches %s', async (_name, offerStart, expectedCourtId) => {
  mockApi.get('/courts/court-1/alternatives', { items: [buildOffer({ start: offerStart })] });
  mockApi.post('/slot-alerts', buildSlotAlert());
  await renderGrid(TEN_TO_ELEVEN_TAKEN);
  await pressButton(/Taken$/);

  await pressButton(/^Alert me/);

  await screen.findByText('Alert set');
  expect(mockApi.getRequests('POST', '/slot-alerts')[0]?.body).toEqual({
    clubId: 'club-1',
    courtId: expectedCourtId,
    start: toClubTime('10:00'),
    end: toClubTime('11:00'),
  });
});
