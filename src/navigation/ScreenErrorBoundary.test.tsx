import { screen, userEvent } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { createPage, mockApi } from '@test/mockApi';
import { renderSignedInApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { pressButton } from '@test/userActions';

async function openScreenWithMalformedData() {
  mockApi.get('/me', buildMe());
  mockApi.get('/me/notifications', createPage([null]));
  const services = createTestServices();
  services.linkSource.launchUrl = 'dinkline://notifications';
  await renderSignedInApp(services);
  await screen.findByText('Something went wrong');
}

// React logs every error that a boundary catches.
let consoleError: jest.SpyInstance;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleError.mockRestore());

test('Try again reloads the data of a screen that failed to render', async () => {
  await openScreenWithMalformedData();
  mockApi.get('/me/notifications', createPage([]));

  await pressButton('Try again');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('Back leaves a screen that failed to render', async () => {
  await openScreenWithMalformedData();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the other tabs stay reachable from a tab that failed to render', async () => {
  mockApi.get('/me', buildMe());
  mockApi.get('/me/crews', createPage([null]));
  await renderSignedInApp(createTestServices());
  await userEvent.press(await screen.findByRole('tab', { name: 'Crews' }));
  await screen.findByText('Something went wrong');

  await userEvent.press(screen.getByRole('tab', { name: 'Activity' }));

  expect(await screen.findByText('My activity')).toBeOnTheScreen();
});
