import { screen, userEvent } from '@testing-library/react-native';

import { buildClub } from '@test/builders/clubs';
import { buildSession } from '@test/builders/sessions';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { EditSessionScreen } from './EditSessionScreen';

const SESSION_PATH = '/sessions/session-1';

async function saveCapacity(capacity: string) {
  mockApi.get('/clubs/club-1', buildClub());
  mockApi.get(SESSION_PATH, buildSession());
  await renderScreen(EditSessionScreen, { params: { sessionId: 'session-1' } });
  await userEvent.paste(await screen.findByLabelText('Spots'), capacity);
  await pressButton('Save changes');
}

test('saves a change with the club-local times intact', async () => {
  mockApi.patch(SESSION_PATH, buildSession());

  await saveCapacity('12');

  await screen.findByText('Session saved');
  expect(mockApi.getRequests('PATCH', SESSION_PATH)[0]?.body).toMatchObject({
    capacity: 12,
    date: '2027-06-05',
    startTime: '09:00',
    endTime: '11:00',
  });
});

test('says how many spots are already taken', async () => {
  mockApi.patch(
    SESSION_PATH,
    replyWithError(409, 'capacity_below_taken_spots', { details: { min: 6 } }),
  );

  await saveCapacity('4');

  expect(await screen.findByText(/already has 6 players/)).toBeOnTheScreen();
});
