import { API_BASE_URL, mockApi, neverReply, replyWithError } from '@test/mockApi';

import { configureApiClient, sendRequest, setAuthToken } from './client';
import { getErrorText } from './errorText';
import { getServerNow } from './serverClock';

const onUnauthenticated = jest.fn();

const requestErrorText = () => sendRequest({ url: '/resource' }).catch(getErrorText);

beforeEach(() => {
  onUnauthenticated.mockClear();
  configureApiClient({ baseUrl: API_BASE_URL, onUnauthenticated });
  setAuthToken('first-token');
});

test('a request times out after 10 seconds', async () => {
  jest.useFakeTimers();
  mockApi.get('/resource', neverReply);
  const onSettled = jest.fn();
  void requestErrorText().then(onSettled);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onSettled).toHaveBeenCalledWith(
    'That took too long. Check your connection and try again.',
  );
});

test('a 401 for a previous auth token does not sign out the current account', async () => {
  mockApi.get('/resource', replyWithError(401, 'unauthenticated'));
  const request = requestErrorText();

  setAuthToken('second-token');
  await request;

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('the server clock follows the Date header', async () => {
  mockApi.get('/resource', () =>
    Response.json({}, { headers: { Date: 'Tue, 01 Jun 2027 12:00:00 GMT' } }),
  );

  await sendRequest({ url: '/resource' });

  expect(getServerNow()).toBeCloseTo(Date.parse('2027-06-01T12:00:00Z'), -4);
});

test.each([
  ['slot_taken', {}, 'Someone just took that time. Pick another.'],
  [
    'rate_limited',
    { details: { retryAfterSeconds: 24 } },
    'Too many tries. Try again in 24 seconds.',
  ],
  [
    'invalid_value',
    { field: 'partySize', details: { min: 1, max: 4 } },
    'The party size must be between 1 and 4.',
  ],
  [
    'invalid_value',
    { field: 'displayName', details: { minLength: 1, maxLength: 80 } },
    'The name must have 1 to 80 characters.',
  ],
  ['invalid_value', { field: 'openingHours[2].closes' }, 'Check the opening hours and try again.'],
  [
    'invalid_value',
    { field: 'slotPrice', details: { min: 0, max: 1e9 } },
    'Check the slot price and try again.',
  ],
  ['code_from_a_newer_server', {}, 'Something went wrong. Please try again.'],
])('the text for %s with %j', async (code, fields, expectedText) => {
  mockApi.get('/resource', replyWithError(422, code, fields));

  expect(await requestErrorText()).toBe(expectedText);
});

test("a proxy's error page gets the general text", async () => {
  mockApi.get('/resource', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  expect(await requestErrorText()).toBe('Something went wrong. Please try again.');
});
