import { screen } from '@testing-library/react-native';

import { buildMember, mockStaffClub } from '@test/builders/console';
import { createPage, mockApi, type RecordedRequest } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio } from '@test/userActions';

import { PeopleScreen } from './PeopleScreen';

const renderPeople = () => renderScreen(PeopleScreen, { params: { clubId: 'club-1' } });

beforeEach(() => {
  mockStaffClub();
  mockApi.get('/clubs/club-1/members', ({ query }: RecordedRequest) => {
    if (query.filter === 'coaches') return createPage([]);
    return createPage([buildMember(query.search === 'zoe' ? { displayName: 'Zoë Marchand' } : {})]);
  });
});

test('opens a member', async () => {
  const { navigationActions } = await renderPeople();

  await pressButton(/Dana Cho/);

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'ConsoleMember', params: { clubId: 'club-1', userId: 'user-2' } },
  ]);
});

test('searches for the trimmed text', async () => {
  await renderPeople();

  await fillField('Search by name or email', ' zoe ');

  expect(await screen.findByText('Zoë Marchand')).toBeOnTheScreen();
});

test('says how to appoint the first coach', async () => {
  await renderPeople();

  await selectRadio('Coaches');

  expect(await screen.findByText('No coaches yet')).toBeOnTheScreen();
});
