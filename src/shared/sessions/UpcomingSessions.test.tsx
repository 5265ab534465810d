import { screen } from '@testing-library/react-native';

import { buildSession, buildSessionEntry } from '@test/builders/sessions';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { UpcomingSessions } from './UpcomingSessions';

function buildJuneSession(day: number) {
  return buildSession({
    id: `${day}`,
    title: `June ${day}`,
    start: `2027-06-${day}T09:00:00-05:00`,
  });
}

test("keeps the user's own session among sooner ones, in order of start", async () => {
  const ownSession = { ...buildJuneSession(20), myEntry: buildSessionEntry() };
  mockApi.get('/me/sessions', createPage([ownSession]));
  mockApi.get('/sessions', createPage([11, 12, 13].map(buildJuneSession)));

  await renderScreen(UpcomingSessions);

  await screen.findByText('June 20');
  await screen.findByText('June 11');
  const titles = screen.getAllByText(/^June \d+$/).map((title) => title.props.children);
  expect(titles).toEqual(['June 11', 'June 12', 'June 20']);
});
