import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { SessionDetail } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { buildMe } from '@test/builders/account';
import { buildReceipt } from '@test/builders/payments';
import { buildSession, buildSessionEntry, buildSessionParty } from '@test/builders/sessions';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { SessionDetailScreen } from './SessionDetailScreen';

const ENTRIES_PATH = '/sessions/session-1/entries';

async function renderSession(overrides: Partial<SessionDetail> = {}) {
  mockApi.get('/me', buildMe());
  mockApi.get('/sessions/session-1', buildSession(overrides));
  const result = await renderScreen(SessionDetailScreen, { params: { sessionId: 'session-1' } });
  await screen.findByText('Saturday Social');
  return result;
}

test('opens Checkout for a party that is held', async () => {
  mockApi.post(ENTRIES_PATH, buildSessionEntry({ status: 'held' }));
  const { navigationActions } = await renderSession();

  await pressButton('Join');

  const params = { targetType: 'session', targetId: 'entry-1' };
  await waitFor(() =>
    expect(navigationActions).toEqual([{ type: 'NAVIGATE', name: 'Checkout', params }]),
  );
});

test('sends only the guest names of the chosen party size', async () => {
  mockApi.post(ENTRIES_PATH, buildSessionEntry({ status: 'held' }));
  const { navigationActions } = await renderSession();
  await selectRadio('Party of 3');
  await userEvent.paste(screen.getByLabelText('Guest 1'), ' Ana ');
  await userEvent.paste(screen.getByLabelText('Guest 2'), 'Leo');

  await selectRadio('Party of 2');
  await pressButton('Join');

  await waitFor(() => expect(navigationActions).toHaveLength(1));
  expect(mockApi.getRequests('POST', ENTRIES_PATH)[0]?.body).toEqual({
    partySize: 2,
    guestNames: ['Ana'],
  });
});

test('offers the waitlist when the party does not fit', async () => {
  await renderSession({ spotsLeft: 2 });

  await selectRadio('Party of 3');

  expect(screen.getByRole('button', { name: 'Join waitlist' })).toBeEnabled();
  expect(screen.getByText('Nothing to pay now')).toBeOnTheScreen();
});

test('skips Checkout when the last spots were taken meanwhile', async () => {
  mockApi.post(ENTRIES_PATH, buildSessionEntry({ status: 'waitlisted', waitlistPos: 1 }));
  const { navigationActions } = await renderSession({ spotsLeft: 1 });

  await pressButton('Join');

  expect(await screen.findByText(/Those spots just went/)).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});

test('warns about the skill range without blocking', async () => {
  await renderSession({ skillMismatch: 'above' });

  expect(await screen.findByText(/Your 3.5 is above this session's range/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test('disables Join while offline', async () => {
  const { services } = await renderSession();

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('says why a suspended member cannot join', async () => {
  await renderSession({ joinRestriction: 'memberSuspended' });

  expect(screen.getByText(/Your membership is suspended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('shows the waitlist position', async () => {
  await renderSession({ myEntry: buildSessionEntry({ status: 'waitlisted', waitlistPos: 2 }) });

  expect(screen.getByText('2nd')).toBeOnTheScreen();
});

test('counts an offer down', async () => {
  const expiresAt = new Date(getServerNow() + 15 * 60_000).toISOString();

  await renderSession({ myEntry: buildSessionEntry({ status: 'held', isOffer: true, expiresAt }) });

  expect(screen.getByText(/^1[45]:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm · $8.00' })).toBeEnabled();
});

test('states the amount charged as the refund before leaving', async () => {
  await renderSession({ myEntry: buildSessionEntry(), receipt: buildReceipt({ total: 400 }) });

  await pressButton('Leave');

  expect(screen.getByText(/\$4\.00 back/)).toBeOnTheScreen();
});

test('releases the spot with no refund after the deadline', async () => {
  mockApi.post('/session-entries/entry-1/release', buildSessionEntry({ status: 'cancelled' }));
  const myEntry = buildSessionEntry({ canCancel: false, canRelease: true });
  await renderSession({ myEntry, receipt: buildReceipt() });

  await pressButton('Release');
  expect(screen.getByText(/there is no refund/)).toBeOnTheScreen();
  await pressButton('Release my spot');

  expect(await screen.findByText("You've left this session")).toBeOnTheScreen();
});

test('shows a refused cancellation in the sheet', async () => {
  mockApi.post('/session-entries/entry-1/cancel', replyWithError(409, 'cancel_deadline_passed'));
  await renderSession({ myEntry: buildSessionEntry() });

  await pressButton('Leave');
  await pressButton('Leave session');

  expect(await screen.findByText(/too close to the start to cancel/)).toBeOnTheScreen();
});

test('leads a joined player to check in once the queue is open', async () => {
  const { navigationActions } = await renderSession({
    myEntry: buildSessionEntry(),
    queueOpen: true,
  });

  await pressButton('Check in');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'LiveQueue', params: { sessionId: 'session-1' } },
  ]);
});

test('lists the players with their guests', async () => {
  await renderSession({ parties: [buildSessionParty({ partySize: 3, guestNames: ['Ana'] })] });

  await pressButton('See players');

  expect(screen.getByText('With Ana and 1 guest')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Sam Kim' })).not.toBeOnTheScreen();
});

test('shares a link to the session', async () => {
  const { services } = await renderSession();

  await pressButton('Share');

  expect(services.shareSheet.texts).toEqual([expect.stringMatching(/sessions\/session-1$/)]);
});

test('offers no way to join a cancelled session', async () => {
  await renderSession({ status: 'cancelled', joinRestriction: 'sessionClosed' });

  expect(screen.getByText('This session was cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).not.toBeOnTheScreen();
});
