import { screen } from '@testing-library/react-native';

import { buildMatchResult, CREW_ID, mockCrew } from '@test/builders/crews';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { CorrectMatchScreen } from './CorrectMatchScreen';

const result = buildMatchResult();
const RESULT_PATH = `/crew-results/${result.id}`;

function renderForm() {
  mockCrew();
  mockApi.get(RESULT_PATH, result);
  return renderScreen(CorrectMatchScreen, { params: { crewId: CREW_ID, resultId: result.id } });
}

test('saves a corrected score', async () => {
  mockApi.put(RESULT_PATH, result);
  await renderForm();
  await pressButton('Decrease Team B score');

  await pressButton('Save result');

  await screen.findByText('Result saved');
  const expectedBody = { teamA: result.teamA, teamB: result.teamB, scoreA: 11, scoreB: 8 };
  expect(mockApi.getRequests('PUT', RESULT_PATH)[0]?.body).toEqual(expectedBody);
});

test('deletes the match after confirmation', async () => {
  mockApi.delete(RESULT_PATH);
  await renderForm();
  await pressButton('Delete match');

  await pressButton('Delete');

  await screen.findByText('Match deleted');
  expect(mockApi.getRequests('DELETE', RESULT_PATH)).toHaveLength(1);
});
