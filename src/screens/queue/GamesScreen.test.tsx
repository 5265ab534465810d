import { buildQueuePlayer } from '@test/builders/queue';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import type { Game } from '@/api/generated/api.schemas';

import { GamesScreen } from './GamesScreen';

async function renderGame(overrides: Partial<Game>) {
  const game = { id: 'game-1', playedAt: '2027-06-01T14:00:00Z', openPlay: null, crewMatch: null };
  mockApi.get('/me/games', createPage([{ ...game, ...overrides }]));
  await renderScreen(GamesScreen);
}

test('shows the empty state', async () => {
  mockApi.get('/me/games', createPage([]));

  await renderScreen(GamesScreen);

  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
});

test("shows an open-play game with its players, at the club's time", async () => {
  await renderGame({
    openPlay: {
      sessionId: 'session-1',
      sessionTitle: 'Open Play',
      clubName: 'Riverside',
      courtLabel: 'Court 2',
      start: '2027-06-01T09:00:00-05:00',
      minutes: 14,
      coPlayers: ['Sam Kim', 'Priya Nair'].map(buildQueuePlayer),
    },
  });

  expect(await screen.findByText('With Sam and Priya')).toBeOnTheScreen();
  expect(screen.getByText(/^9:00 AM/)).toBeOnTheScreen();
  expect(screen.getByText('Court 2 · Riverside')).toBeOnTheScreen();
});

test("shows a crew match with the user's score first", async () => {
  await renderGame({
    crewMatch: {
      crewId: 'crew-1',
      crewName: 'Net Gains',
      isMember: true,
      ownScore: 9,
      opponentScore: 11,
      partnerNames: [],
      opponentNames: ['Dana Cho'],
    },
  });

  expect(await screen.findByText('You vs Dana')).toBeOnTheScreen();
  expect(screen.getByText('Lost 9–11')).toBeOnTheScreen();
});
