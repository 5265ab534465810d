import { screen, userEvent } from '@testing-library/react-native';

import { buildCrew, CREW_ID } from '@test/builders/crews';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { JoinCrewScreen } from './JoinCrewScreen';

test('ignores case and spaces in a typed code', async () => {
  mockApi.post('/crews/join', buildCrew());
  await renderScreen(JoinCrewScreen);
  await userEvent.paste(await screen.findByLabelText('Invite code'), ' k7m 2qx ');

  await pressButton('Join crew');

  await screen.findByText("You're in Net Gains");
  expect(mockApi.getRequests('POST', '/crews/join')[0]?.body).toEqual({ inviteCode: 'K7M2QX' });
});

test('opens the crew room after joining from a link', async () => {
  mockApi.post('/crews/join', buildCrew());
  const { navigationActions } = await renderScreen(JoinCrewScreen, {
    params: { inviteCode: 'K7M2QX' },
  });

  await pressButton('Join crew');

  await screen.findByText("You're in Net Gains");
  expect(navigationActions).toEqual([
    { type: 'REPLACE', name: 'CrewRoom', params: { crewId: CREW_ID } },
  ]);
});

test('keeps an unknown code and says why it failed', async () => {
  mockApi.post('/crews/join', replyWithError(404, 'invite_code_not_found'));
  await renderScreen(JoinCrewScreen, { params: { inviteCode: 'AAAAAA' } });

  await pressButton('Join crew');

  expect(await screen.findByText(/No crew has that code/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('AAAAAA')).toBeOnTheScreen();
});
