import { screen } from '@testing-library/react-native';

import type { CrewSummary } from '@/api/generated/api.schemas';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { CrewsScreen } from './CrewsScreen';

test("lists each crew with the user's record", async () => {
  const crew: CrewSummary = {
    id: 'crew-1',
    name: 'Net Gains',
    memberNames: ['Maya Ortiz', 'Alex Whitfield'],
    myWins: 8,
    myLosses: 4,
    lastPlayedAt: '2026-06-01T12:00:00Z',
  };
  mockApi.get('/me/crews', createPage([crew]));

  await renderScreen(CrewsScreen);

  expect(await screen.findByRole('button', { name: /Net Gains/ })).toHaveTextContent(/You're 8–4/);
});

test('offers to create or join a crew when there is none', async () => {
  mockApi.get('/me/crews', createPage([]));

  await renderScreen(CrewsScreen);

  expect(await screen.findByRole('button', { name: 'Create a crew' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join with a code' })).toBeOnTheScreen();
});
