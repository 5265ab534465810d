import { screen } from '@testing-library/react-native';

import { mockStaffClub, requireConfirmation } from '@test/builders/console';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio, waitForRequestBodies } from '@test/userActions';

import { CourtsScreen } from './CourtsScreen';

const THIRD_COURT = { id: 'court-3', label: 'Court 3', indoor: false, active: true };

const renderCourts = () => renderScreen(CourtsScreen, { params: { clubId: 'club-1' } });

async function requestDeactivation() {
  await renderCourts();
  await pressButton(/Court 2/);
  await pressButton('Deactivate court');
  await screen.findByText('This affects 1 reservation');
}

beforeEach(() => {
  mockStaffClub();
  mockApi.post('/courts/court-2/deactivate', requireConfirmation);
});

test('shows no courts to a user who is not staff', async () => {
  mockStaffClub({ role: 'member' });
  await renderCourts();

  expect(await screen.findByText('For club staff')).toBeOnTheScreen();
  expect(screen.queryByText('Court 1')).not.toBeOnTheScreen();
});

test('adds a court with the next number as its label', async () => {
  mockApi.post('/clubs/club-1/courts', THIRD_COURT);
  await renderCourts();
  await pressButton('Add a court');
  await selectRadio('Indoor');

  await pressButton('Add court');

  expect(await waitForRequestBodies('POST', '/clubs/club-1/courts')).toEqual([
    { id: expect.any(String), label: 'Court 3', indoor: true },
  ]);
});

test('keeps the typed label when another court has it', async () => {
  mockApi.patch('/courts/court-2', replyWithError(409, 'court_label_taken'));
  await renderCourts();
  await pressButton(/Court 2/);
  await fillField('Name', 'Court 1');

  await pressButton('Save');

  expect(await screen.findByText('Another court already has that name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Court 1');
});

test('saves a new order', async () => {
  mockApi.put('/clubs/club-1/court-order');
  await renderCourts();
  await pressButton('Reorder courts');
  await pressButton('Move Court 2 up');

  await pressButton('Save order');

  expect(await waitForRequestBodies('PUT', '/clubs/club-1/court-order')).toEqual([
    { courtIds: ['court-2', 'court-1'] },
  ]);
});

test('previews whom a deactivation affects', async () => {
  await requestDeactivation();

  expect(screen.getByText('Dana Cho')).toBeOnTheScreen();
  expect(screen.getByText(/We'll refund \$20\.00/)).toBeOnTheScreen();
});

test('sends no confirmation when staff go back from the preview', async () => {
  await requestDeactivation();

  await pressButton('Go back');

  expect(await waitForRequestBodies('POST', '/courts/court-2/deactivate')).toEqual([
    { confirmed: false },
  ]);
});

test('deactivates the court after confirmation', async () => {
  await requestDeactivation();

  await pressButton('Deactivate court');

  expect(await screen.findByText('Court 2 deactivated')).toBeOnTheScreen();
});

test('keeps the preview open when the confirmation fails', async () => {
  await requestDeactivation();
  mockApi.post('/courts/court-2/deactivate', replyWithError(503, 'unavailable'));

  await pressButton('Deactivate court');

  expect(await screen.findByText(/having trouble right now/)).toBeOnTheScreen();
  expect(screen.getByText('Dana Cho')).toBeOnTheScreen();
});

test('activates an inactive court', async () => {
  mockStaffClub({ inactiveCourts: [{ ...THIRD_COURT, active: false }] });
  mockApi.post('/courts/court-3/activate', THIRD_COURT);
  await renderCourts();

  await pressButton('Activate Court 3');

  expect(await screen.findByText('Court 3 can be booked again')).toBeOnTheScreen();
});
