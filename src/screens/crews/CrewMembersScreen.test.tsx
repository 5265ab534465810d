import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCrew, CREW_ID, mockCrew } from '@test/builders/crews';
import { dropConnection, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { CrewMembersScreen } from './CrewMembersScreen';

const renderMembers = () => renderScreen(CrewMembersScreen, { params: { crewId: CREW_ID } });

test('lets the owner remove a member', async () => {
  const path = `/crews/${CREW_ID}/members/dana`;
  mockCrew();
  mockApi.delete(path);
  await renderMembers();

  await pressButton('Remove Dana Cho');
  await pressButton('Remove from crew');

  await waitFor(() => expect(mockApi.getRequests('DELETE', path)).toHaveLength(1));
});

test('lets the owner replace the invite code', async () => {
  mockCrew();
  mockApi.post(`/crews/${CREW_ID}/invite-code`, buildCrew({ inviteCode: 'W9XA4D' }));
  await renderMembers();

  await userEvent.press(await screen.findByText('Get a new invite code'));
  await pressButton('Replace the code');

  expect(await screen.findByText('Your new code is W9XA4D')).toBeOnTheScreen();
});

test("hides the owner's actions from a member", async () => {
  mockCrew({ ownerId: 'alex' });

  await renderMembers();

  await screen.findByText('Leave crew');
  expect(screen.queryByText(/^Remove$|Rename crew|new invite code/)).not.toBeOnTheScreen();
});

test('tells a leaving owner who takes over', async () => {
  mockCrew();
  await renderMembers();

  await userEvent.press(await screen.findByText('Leave crew'));

  expect(screen.getByText(/^Alex Whitfield becomes the owner/)).toBeOnTheScreen();
});

test('a reopened confirmation does not show the previous failure', async () => {
  mockCrew();
  mockApi.post(`/crews/${CREW_ID}/invite-code`, dropConnection);
  await renderMembers();
  await pressButton(/Get a new invite code/);
  await pressButton('Replace the code');
  await screen.findByText(/can't reach Dinkline/);

  await pressButton('Not now');
  await pressButton(/Get a new invite code/);

  await waitFor(() => expect(screen.queryByText(/can't reach Dinkline/)).toBeNull());
});
