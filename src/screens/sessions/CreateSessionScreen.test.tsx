import { screen, userEvent } from '@testing-library/react-native';

import { buildClub } from '@test/builders/clubs';
import { buildSession } from '@test/builders/sessions';
import { dropConnection, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { CreateSessionScreen } from './CreateSessionScreen';

const SESSIONS_PATH = '/clubs/club-1/sessions';

const getLastBody = () => mockApi.getRequests('POST', SESSIONS_PATH).at(-1)?.body;

async function renderFilledForm(title = 'Saturday Social') {
  mockApi.get('/clubs/club-1', buildClub());
  await renderScreen(CreateSessionScreen, { params: { clubId: 'club-1' } });
  await userEvent.paste(await screen.findByLabelText('Name'), title);
  await userEvent.paste(screen.getByLabelText('Price per player'), '12,50');
}

test('sends the typed settings', async () => {
  mockApi.post(SESSIONS_PATH, buildSession());
  await renderFilledForm();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Court 2' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Mix up the foursomes' }));

  await pressButton('Create session');

  await screen.findByText('Session created');
  expect(getLastBody()).toMatchObject({
    title: 'Saturday Social',
    date: '2027-06-02',
    price: 1250,
    courtIds: ['court-2'],
    rotation: 'interleaved',
  });
});

test('keeps the duration when the start moves', async () => {
  await renderFilledForm();

  await pressButton('Starts: 9:00 AM');
  await selectRadio('9:30 AM');

  expect(await screen.findByRole('button', { name: 'Ends: 11:30 AM' })).toBeOnTheScreen();
});

test('requires a name', async () => {
  await renderFilledForm(' ');

  await pressButton('Create session');

  expect(await screen.findByText('Give the session a name.')).toBeOnTheScreen();
  expect(getLastBody()).toBeUndefined();
});

test('reports conflicts and creates the other weeks on request', async () => {
  const conflicts = [{ start: '2027-06-09T09:00:00-05:00', courtLabels: ['Court 1', 'Court 2'] }];
  mockApi.post(
    SESSIONS_PATH,
    replyWithError(409, 'slot_taken', { details: { conflicts, availableCount: 3 } }),
  );
  await renderFilledForm();
  await pressButton('Create session');
  expect(await screen.findByText('Court 1 and Court 2 are taken')).toBeOnTheScreen();
  mockApi.post(SESSIONS_PATH, buildSession({ repeatsWeekly: true }));

  await pressButton('Create the other 3 weeks');

  await screen.findByText('Weekly sessions created');
  expect(getLastBody()).toMatchObject({ skipConflicts: true });
});

test('keeps the input when the server is unreachable', async () => {
  mockApi.post(SESSIONS_PATH, dropConnection);
  await renderFilledForm();

  await pressButton('Create session');

  expect(await screen.findByText(/We can't reach Dinkline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saturday Social');
});
