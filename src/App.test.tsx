import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { dropConnection, mockApi, neverReply, replyWithError } from '@test/mockApi';
import { renderApp, renderSignedInApp } from '@test/renderApp';
import { createTestServices, TEST_AUTH_TOKEN, TEST_USER_ID } from '@test/testServices';
import { fillField, pressButton } from '@test/userActions';

const CACHE_KEY = `query-cache:${TEST_USER_ID}`;

function createServicesWithLaunchUrl(url: string) {
  const services = createTestServices();
  services.linkSource.launchUrl = url;
  return services;
}

async function openProfileAndWaitForCache() {
  const app = await renderSignedInApp(createServicesWithLaunchUrl('dinkline://profile'));
  await screen.findByText('maya@example.com');
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Maya Ortiz'));
  return app;
}

async function signIn() {
  mockApi.post('/auth/code');
  mockApi.post('/auth/verify', { token: 'new-token', user: buildMe() });
  await fillField('Email', 'maya@example.com');
  await pressButton('Send me a code');
  await fillField('6-digit code', '123456');
}

async function signOut() {
  await pressButton(/Sign out/);
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email');
}

beforeEach(() => mockApi.get('/me', buildMe()));

describe('tabs', () => {
  test('a player has no Console tab', async () => {
    await renderSignedInApp();

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByRole('tab', { name: 'Console' })).not.toBeOnTheScreen();
  });

  test('staff have a Console tab', async () => {
    mockApi.get('/me', buildMe({ isStaff: true }));

    await renderSignedInApp();

    expect(await screen.findByRole('tab', { name: 'Console' })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  test('Back from a launch link leads to the tabs', async () => {
    await renderSignedInApp(createServicesWithLaunchUrl('dinkline://notifications'));

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a launch link opens after sign-in', async () => {
    await renderApp(createServicesWithLaunchUrl('dinkline://notifications'));

    await signIn();

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('a link opened on the sign-in screen opens after sign-in', async () => {
    const { services } = await renderApp();
    await screen.findByLabelText('Email');
    services.linkSource.openUrl('dinkline://notifications');

    await signIn();

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('a link opens while the app is running', async () => {
    const { services } = await renderSignedInApp();
    await screen.findByRole('tab', { name: 'Home' });

    await act(() => services.linkSource.openUrl('dinkline://notifications'));

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('an open sheet does not cover the screen that a link opens', async () => {
    const { services } = await renderSignedInApp(createServicesWithLaunchUrl('dinkline://profile'));
    await pressButton(/Sign out/);
    await screen.findByText('Sign out?');

    await act(() => services.linkSource.openUrl('dinkline://notifications'));

    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });
});

describe('offline', () => {
  test('an offline launch shows the cached account and the banner', async () => {
    await (await openProfileAndWaitForCache()).unmount();
    mockApi.get('/me', dropConnection);
    const services = createServicesWithLaunchUrl('dinkline://profile');
    services.networkStatus.setOnline(false);

    await renderApp(services);

    expect(await screen.findByText('maya@example.com')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline. Last updated/)).toBeOnTheScreen();
  });

  test('a launch shows the cached account before any request returns', async () => {
    await (await openProfileAndWaitForCache()).unmount();
    mockApi.get('/me', neverReply);

    await renderApp(createServicesWithLaunchUrl('dinkline://profile'));

    expect(await screen.findByText('maya@example.com')).toBeOnTheScreen();
  });

  test('Retry recovers from a failed first load', async () => {
    mockApi.get('/me', dropConnection);
    await renderSignedInApp();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockApi.get('/me', buildMe());

    await userEvent.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the auth token and removes the account from the phone', async () => {
    mockApi.post('/auth/sign-out');
    const { services } = await openProfileAndWaitForCache();

    await signOut();

    expect(mockApi.getRequests('POST', '/auth/sign-out')).toHaveLength(1);
    expect(await services.tokenStore.load()).toBeNull();
    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });

  test('works when the server is unreachable', async () => {
    mockApi.post('/auth/sign-out', dropConnection);
    const { services } = await openProfileAndWaitForCache();

    await signOut();

    expect(await services.tokenStore.load()).toBeNull();
  });

  test('made offline revokes the auth token on reconnection', async () => {
    mockApi.post('/auth/sign-out', dropConnection);
    const { services } = await openProfileAndWaitForCache();
    await act(() => services.networkStatus.setOnline(false));
    await signOut();
    mockApi.post('/auth/sign-out');

    await act(() => services.networkStatus.setOnline(true));

    await waitFor(async () =>
      expect(await services.tokenStore.loadPendingRevocations()).toEqual([]),
    );
    const [, retry] = mockApi.getRequests('POST', '/auth/sign-out');
    expect(retry?.authorization).toBe(`Bearer ${TEST_AUTH_TOKEN}`);
  });

  test('a pending revocation of an expired token keeps the next account signed in', async () => {
    mockApi.post('/auth/sign-out', replyWithError(401, 'unauthenticated'));
    const { services } = await openProfileAndWaitForCache();
    await services.tokenStore.savePendingRevocations(['expired-token']);

    await act(() => services.networkStatus.setOnline(true));

    await waitFor(async () =>
      expect(await services.tokenStore.loadPendingRevocations()).toEqual([]),
    );
    expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  });

  test('a rejected auth token leads to the sign-in screen', async () => {
    mockApi.get('/me', replyWithError(401, 'unauthenticated'));

    await renderSignedInApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
