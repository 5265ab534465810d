import { screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildClub } from '@test/builders/clubs';
import { buildSession, buildSessionEntry } from '@test/builders/sessions';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { SessionListScreen } from './SessionListScreen';

const SESSIONS_PATH = '/clubs/club-1/sessions';

function renderList() {
  mockApi.get('/me', buildMe());
  mockApi.get('/clubs/club-1', buildClub());
  return renderScreen(SessionListScreen, { params: { clubId: 'club-1' } });
}

test("tags each session with the user's entry or its spots", async () => {
  const myEntry = buildSessionEntry({ status: 'waitlisted', waitlistPos: 3 });
  mockApi.get(
    SESSIONS_PATH,
    createPage([
      buildSession({ id: 'a', spotsLeft: 2 }),
      buildSession({ id: 'b', spotsLeft: 0 }),
      buildSession({ id: 'c', spotsLeft: 0, myEntry }),
    ]),
  );

  await renderList();

  expect(await screen.findByText('2 spots left')).toBeOnTheScreen();
  expect(screen.getByText('Full')).toBeOnTheScreen();
  expect(screen.getByText('Waitlist #3')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  mockApi.get(SESSIONS_PATH, createPage([]));

  await renderList();

  expect(await screen.findByText('No sessions scheduled')).toBeOnTheScreen();
});

test("filters by the club's day and the user's level", async () => {
  mockApi.get(SESSIONS_PATH, ({ query }) => createPage(query.skill ? [] : [buildSession()]));
  await renderList();

  await selectRadio('Tomorrow');
  await pressButton('Any level');
  await selectRadio('My level (3.5)');

  await screen.findByRole('button', { name: 'Show all sessions' });
  expect(mockApi.getRequests('GET', SESSIONS_PATH).at(-1)?.query).toEqual({
    date: '2027-06-02',
    skill: '3.5',
  });
});
