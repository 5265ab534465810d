import { screen, userEvent } from '@testing-library/react-native';

import { buildMatchResult, CREW_ID, mockCrew } from '@test/builders/crews';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { TEST_USER_ID } from '@test/testServices';
import { pressButton, selectRadio } from '@test/userActions';

import { RecordMatchScreen } from './RecordMatchScreen';

const RESULTS_PATH = `/crews/${CREW_ID}/results`;
const FOURSOME = [TEST_USER_ID, 'alex', 'dana', 'sam'];

function renderForm(playerIds?: string[]) {
  mockCrew();
  return renderScreen(RecordMatchScreen, { params: { crewId: CREW_ID, playerIds } });
}

test('saves the chosen teams and score', async () => {
  mockApi.post(RESULTS_PATH, buildMatchResult());
  await renderForm();
  await pressButton('Choose Team A');
  await userEvent.press(screen.getByRole('checkbox', { name: /Dana Cho/ }));
  await pressButton('Done');
  await pressButton('Decrease Team B score');
  await pressButton('Decrease Team B score');

  await pressButton('Save result');

  await screen.findByText('Result saved');
  expect(mockApi.getRequests('POST', RESULTS_PATH)[0]?.body).toMatchObject({
    teamA: [TEST_USER_ID, 'dana'],
    teamB: ['alex', 'sam'],
    scoreA: 11,
    scoreB: 9,
  });
});

test('fills in the players of a finished game', async () => {
  await renderForm(['dana', TEST_USER_ID, 'alex', 'sam']);

  expect(await screen.findByText('You and Dana')).toBeOnTheScreen();
  expect(screen.getByText('Alex and Sam')).toBeOnTheScreen();
});

test('asks for the missing players instead of sending', async () => {
  await renderForm();

  await pressButton('Save result');

  expect(await screen.findByText('Choose two players for Team B.')).toBeOnTheScreen();
  expect(mockApi.getRequests('POST', RESULTS_PATH)).toEqual([]);
});

test('keeps one player a side for singles', async () => {
  await renderForm(FOURSOME);

  await selectRadio('Singles');

  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(screen.getByText('Dana')).toBeOnTheScreen();
});

test.each([
  ['invalid_score', 'The winner needs at least 11 points and a lead of 2.'],
  ['duplicate_player', "A player can't be on both teams."],
  ['player_not_in_crew', 'Everyone in the match has to be a member of the crew.'],
])('explains %s and keeps the input', async (code, expectedText) => {
  mockApi.post(RESULTS_PATH, replyWithError(422, code));
  await renderForm(FOURSOME);
  await pressButton('Decrease Team B score');

  await pressButton('Save result');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Dana and Sam')).toBeOnTheScreen();
  expect(screen.getByText('10')).toBeOnTheScreen();
});
