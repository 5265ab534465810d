import { screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ProfileScreen } from './ProfileScreen';

test('shows the name, email and skill level', async () => {
  mockApi.get('/me', buildMe());

  await renderScreen(ProfileScreen);

  expect(await screen.findByText('Maya Ortiz')).toBeOnTheScreen();
  expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  expect(screen.getByText('3.5 · Strong intermediate')).toBeOnTheScreen();
});

test('opens the coach inbox for a coach', async () => {
  mockApi.get('/me', buildMe({ isCoach: true }));
  const { navigationActions } = await renderScreen(ProfileScreen);

  await pressButton(/Coach inbox/);

  expect(navigationActions).toEqual([{ type: 'NAVIGATE', name: 'CoachInbox' }]);
});

test('hides the coach inbox from a player', async () => {
  mockApi.get('/me', buildMe());

  await renderScreen(ProfileScreen);

  await screen.findByText('Maya Ortiz');
  expect(screen.queryByText('Coach inbox')).not.toBeOnTheScreen();
});
