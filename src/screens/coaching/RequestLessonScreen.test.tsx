import { screen, userEvent } from '@testing-library/react-native';

import { buildClub } from '@test/builders/clubs';
import { buildCoach, buildCoachRequest } from '@test/builders/coaching';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, waitForRequestBodies } from '@test/userActions';

import { RequestLessonScreen } from './RequestLessonScreen';

const NOTE_LABEL = 'Anything Rosa should know?';

async function renderForm() {
  const club = buildClub({ today: '2099-06-02', now: '2099-06-02T09:00:00-05:00' });
  mockApi.get('/coaches/coach-1', buildCoach());
  mockApi.get(`/clubs/${club.id}`, club);
  await renderScreen(RequestLessonScreen, { params: { coachId: 'coach-1' } });
}

async function pickTime(label: string) {
  await pressButton(/^Time/);
  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(label) }));
}

test('shows the price of the chosen length', async () => {
  await renderForm();

  await userEvent.press(await screen.findByRole('radio', { name: '90 min' }));

  expect(screen.getByText('$90, court included')).toBeOnTheScreen();
});

test('sends the club-local time, the length and the note', async () => {
  mockApi.post('/coach-requests', buildCoachRequest());
  await renderForm();
  await pickTime('7:00 AM');
  await fillField(NOTE_LABEL, ' Dinks ');

  await pressButton('Send request');

  expect(await waitForRequestBodies('POST', '/coach-requests')).toMatchObject([
    { coachId: 'coach-1', date: '2099-06-03', startTime: '07:00', minutes: 60, note: 'Dinks' },
  ]);
});

test('keeps the note when the server refuses the request', async () => {
  mockApi.post('/coach-requests', replyWithError(422, 'outside_opening_hours'));
  await renderForm();
  await pickTime('7:00 AM');
  await fillField(NOTE_LABEL, 'Dinks');

  await pressButton('Send request');

  expect(await screen.findByText('The club is closed at that time.')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Dinks');
});
