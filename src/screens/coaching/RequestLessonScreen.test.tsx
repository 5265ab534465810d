import { screen, userEvent } from '@testing-library/react-native';

import { buildClub } from '@test/builders/clubs';
import { buildCoach, buildCoachRequest } from '@test/builders/coaching';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio, waitForRequestBodies } from '@test/userActions';

import { RequestLessonScreen } from './RequestLessonScreen';

const NOTE_LABEL = 'Anything Rosa should know?';

async function renderForm(openingHours = buildClub().openingHours) {
  const club = buildClub({ openingHours, today: '2099-06-02', now: '2099-06-02T09:00:00-05:00' });
  mockApi.get('/coaches/coach-1', buildCoach());
  mockApi.get(`/clubs/${club.id}`, club);
  await renderScreen(RequestLessonScreen, { params: { coachId: 'coach-1' } });
}

async function pickTime(label: string) {
  await pressButton(/^Time/);
  await selectRadio(new RegExp(label));
}

test('shows the price of the chosen length', async () => {
  await renderForm();

  await selectRadio('90 min');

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

test('keeps a note that exceeds the limit, and states the limit', async () => {
  await renderForm();
  await fillField(NOTE_LABEL, 'a'.repeat(500));

  await userEvent.type(screen.getByLabelText(NOTE_LABEL), 'b');
  await pressButton('Send request');

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
});

test('asks for another time when a longer lesson would end after closing', async () => {
  await renderForm([{ weekday: 3, opens: '07:00', closes: '09:00' }]);
  await pickTime('8:00 AM');

  await selectRadio('90 min');
  await pressButton('Send request');

  expect(await screen.findByText('Pick a time.')).toBeOnTheScreen();
  expect(mockApi.getRequests('POST', '/coach-requests')).toEqual([]);
});
