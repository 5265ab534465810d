import { screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { dropConnection, mockApi, replyWithError } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { TEST_USER_ID } from '@test/testServices';
import { fillField, pressButton } from '@test/userActions';

async function submitEmail(email = 'maya@example.com') {
  await fillField('Email', email);
  await pressButton('Send me a code');
}

async function pasteCode(code: string) {
  await fillField('6-digit code', code);
}

beforeEach(() => {
  mockApi.post('/auth/code');
  mockApi.post('/auth/verify', { token: 'new-token', user: buildMe() });
  mockApi.get('/me', buildMe());
});

test('trims and lower-cases the email address', async () => {
  await renderApp();

  await submitEmail(' Pat.Lee@Example.com ');

  await screen.findByText(/We sent a 6-digit code to pat.lee@example.com/);
  expect(mockApi.getRequests('POST', '/auth/code')[0]?.body).toEqual({
    email: 'pat.lee@example.com',
  });
});

test('rejects a malformed email address without a request', async () => {
  await renderApp();

  await submitEmail('maya@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(mockApi.getRequests('POST', '/auth/code')).toEqual([]);
});

test('shows a toast and keeps the email when the server is unreachable', async () => {
  mockApi.post('/auth/code', dropConnection);
  await renderApp();

  await submitEmail();

  expect(await screen.findByText(/We can't reach Dinkline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

function mockCodeRateLimit(retryAfterSeconds: number) {
  mockApi.post(
    '/auth/code',
    replyWithError(429, 'rate_limited', { details: { retryAfterSeconds } }),
  );
}

test('asks for the code that the address was sent a moment ago', async () => {
  mockCodeRateLimit(20);
  await renderApp();

  await submitEmail();

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('says how long to wait when the hourly limit of codes is reached', async () => {
  mockCodeRateLimit(1200);
  await renderApp();

  await submitEmail();

  expect(await screen.findByText(/20 minutes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('submits a pasted code without its space and with its leading zeros', async () => {
  await renderApp();
  await submitEmail();

  await pasteCode('004 217');

  await screen.findByRole('tab', { name: 'Home' });
  expect(mockApi.getRequestBodies('POST', '/auth/verify')).toEqual([
    { email: 'maya@example.com', code: '004217' },
  ]);
});

test('stores the auth token and sends it as a bearer header', async () => {
  const { services } = await renderApp();
  await submitEmail();

  await pasteCode('123456');

  await screen.findByRole('tab', { name: 'Home' });
  expect(await services.tokenStore.load()).toEqual({ token: 'new-token', userId: TEST_USER_ID });
  expect(mockApi.getRequests('GET', '/me')[0]?.authorization).toBe('Bearer new-token');
});

test('clears a wrong code and says why', async () => {
  mockApi.post('/auth/verify', replyWithError(401, 'invalid_code'));
  await renderApp();
  await submitEmail();

  await pasteCode('123456');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('says that the last wrong code has paused sign-in', async () => {
  mockApi.post(
    '/auth/verify',
    replyWithError(401, 'invalid_code', { details: { attemptsLeft: 0 } }),
  );
  await renderApp();
  await submitEmail();

  await pasteCode('123456');

  expect(await screen.findByText(/Sign-in is paused for 10 minutes/)).toBeOnTheScreen();
});

test('keeps the code when the server is unreachable', async () => {
  mockApi.post('/auth/verify', dropConnection);
  await renderApp();
  await submitEmail();

  await pasteCode('123456');

  expect(await screen.findByText(/We can't reach Dinkline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('says how long a locked address must wait', async () => {
  mockApi.post(
    '/auth/verify',
    replyWithError(429, 'sign_in_locked', { details: { retryAfterSeconds: 590 } }),
  );
  await renderApp();
  await submitEmail();

  await pasteCode('123456');

  expect(
    await screen.findByText('Too many wrong codes. Try again in 10 minutes.'),
  ).toBeOnTheScreen();
});

test('asks a new user for a name and a skill, and accepts a decimal comma', async () => {
  mockApi.get('/me', buildMe({ displayName: null, skill: null }));
  mockApi.patch('/me', () => {
    mockApi.get('/me', buildMe());
    return buildMe();
  });
  await renderApp();
  await submitEmail();
  await pasteCode('123456');

  await fillField('Your name', ' Maya Ortiz ');
  await fillField('Skill rating', '3,5');
  await pressButton("Let's play");

  await screen.findByRole('tab', { name: 'Home' });
  expect(mockApi.getRequests('PATCH', '/me')[0]?.body).toEqual({
    displayName: 'Maya Ortiz',
    skill: 3.5,
  });
});
