import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio } from '@test/userActions';

import { EditProfileScreen } from './EditProfileScreen';

beforeEach(() => {
  mockApi.get('/me', buildMe());
  mockApi.patch('/me', buildMe());
});

test('saves the chosen skill and goes back', async () => {
  const { navigationActions } = await renderScreen(EditProfileScreen);
  await selectRadio('4.0');

  await pressButton('Save');

  await waitFor(() => expect(navigationActions).toEqual([{ type: 'GO_BACK' }]));
  expect(mockApi.getRequests('PATCH', '/me')[0]?.body).toEqual({
    displayName: 'Maya Ortiz',
    skill: 4,
  });
});

test('rejects a skill outside the range', async () => {
  await renderScreen(EditProfileScreen);
  await fillField('Skill rating', '6');

  await pressButton('Save');

  expect(await screen.findByText('Enter a rating from 2.0 to 5.5.')).toBeOnTheScreen();
});

test('keeps the typed name after a failed save', async () => {
  mockApi.patch('/me', replyWithError(503, 'unavailable'));
  await renderScreen(EditProfileScreen);
  await fillField('Your name', 'Maya O.');

  await pressButton('Save');

  expect(await screen.findByText(/having trouble right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya O.');
});
