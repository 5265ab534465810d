import { screen } from '@testing-library/react-native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { buildMe } from '@test/builders/account';
import { buildCoachRequest } from '@test/builders/coaching';
import { createPage, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, waitForRequestBodies } from '@test/userActions';

import { CoachInboxScreen } from './CoachInboxScreen';

const OPEN_REQUEST = buildCoachRequest({ myParty: 'coach', canAnswer: true, canCancel: false });

async function renderInbox(requests: CoachRequest[]) {
  const profile = { id: 'coach-1', clubId: 'club-1', clubName: 'Riverside', published: false };
  mockApi.get('/me', buildMe({ isCoach: true, coachProfiles: [profile] }));
  mockApi.get('/me/coach-inbox', createPage(requests));
  await renderScreen(CoachInboxScreen);
}

test('asks an unpublished coach to publish', async () => {
  await renderInbox([]);

  expect(await screen.findByText(/Publish your profile/)).toBeOnTheScreen();
});

test('flags a request that overlaps another', async () => {
  await renderInbox([{ ...OPEN_REQUEST, overlap: 'request' }]);

  expect(await screen.findByText(/Overlaps another request/)).toBeOnTheScreen();
});

test('disables Accept for a request that overlaps a lesson', async () => {
  await renderInbox([{ ...OPEN_REQUEST, overlap: 'lesson' }]);

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('says why an acceptance failed', async () => {
  mockApi.post('/coach-requests/request-1/accept', replyWithError(409, 'no_free_court'));
  await renderInbox([OPEN_REQUEST]);

  await pressButton('Accept');

  expect(await screen.findByText('No court is free at that time.')).toBeOnTheScreen();
});

test('declines after confirmation', async () => {
  mockApi.post('/coach-requests/request-1/decline', OPEN_REQUEST);
  await renderInbox([OPEN_REQUEST]);

  await pressButton('Decline');
  await pressButton('Yes, decline');

  expect(await waitForRequestBodies('POST', '/coach-requests/request-1/decline')).toHaveLength(1);
});
