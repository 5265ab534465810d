import { screen, waitFor } from '@testing-library/react-native';

import type { Queue, QueueConsole } from '@/api/generated/api.schemas';
import {
  buildCourtEntry,
  buildQueue,
  buildQueuePlayer,
  QUEUE_PATH,
  SESSION_ID,
} from '@test/builders/queue';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, selectRadio } from '@test/userActions';

import { RunQueueScreen } from './RunQueueScreen';

function buildStaffQueue(consoleData: Partial<QueueConsole> = {}, overrides: Partial<Queue> = {}) {
  return buildQueue({
    console: { absentParties: [], alert: null, lastCommand: null, ...consoleData },
    ...overrides,
  });
}

async function renderConsole(queue = buildStaffQueue()) {
  mockApi.get(QUEUE_PATH, queue);
  const result = await renderScreen(RunQueueScreen, { params: { sessionId: SESSION_ID } });
  await screen.findByRole('button', { name: 'Show the board' });
  return result;
}

function mockCommand(command: string, result = buildStaffQueue()) {
  mockApi.post(`${QUEUE_PATH}/${command}`, () => {
    mockApi.get(QUEUE_PATH, result);
    return result;
  });
}

async function expectCommand(command: string, expectedBody: object) {
  const listBodies = () => mockApi.getRequestBodies('POST', `${QUEUE_PATH}/${command}`);
  await waitFor(() => expect(listBodies()).toEqual([expectedBody]));
}

test('starts with everyone checked in when nobody has arrived yet', async () => {
  const absentParties = [{ sessionEntryId: 'e1', name: 'Sam', partySize: 2, hasLeft: false }];
  await renderConsole(buildStaffQueue({ absentParties }, { status: 'scheduled', entries: [] }));
  mockCommand('start');

  await pressButton('Start the queue');

  await expectCommand('start', { checkInAll: true });
});

test('opens the editor when the session has no courts', async () => {
  const queue = buildStaffQueue({}, { status: 'scheduled', courts: [], entries: [] });
  const { navigationActions } = await renderConsole(queue);

  await pressButton('Add courts');

  expect(navigationActions).toEqual([
    { type: 'NAVIGATE', name: 'EditSession', params: { sessionId: SESSION_ID } },
  ]);
});

test('Game over sends the court and the version on screen', async () => {
  await renderConsole();
  mockCommand('advance');

  await pressButton('Game over on Court 1');

  await expectCommand('advance', { courtId: 'court-1', expectedVersion: 7 });
});

test('a second tap cannot end the game that has just started', async () => {
  await renderConsole();
  mockCommand(
    'advance',
    buildStaffQueue({}, { version: 8, entries: [buildCourtEntry(['Raj', 'Sue'])] }),
  );

  await pressButton('Game over on Court 1');

  await screen.findByText('Raj');
  expect(screen.getByRole('button', { name: 'Game over on Court 1' })).toBeDisabled();
});

test('explains a stale advance', async () => {
  await renderConsole();
  mockApi.post(`${QUEUE_PATH}/advance`, replyWithError(409, 'stale_version'));

  await pressButton('Game over on Court 1');

  expect(await screen.findByText(/The queue just changed/)).toBeOnTheScreen();
});

test('names the last command and undoes it', async () => {
  const players = ['Ana', 'Dev'].map(buildQueuePlayer);
  await renderConsole(
    buildStaffQueue({ lastCommand: { kind: 'advance', courtId: 'court-1', players } }),
  );
  mockCommand('undo');
  expect(screen.getByText('Ana and Dev to Court 1')).toBeOnTheScreen();

  await pressButton('Undo');

  await expectCommand('undo', { expectedVersion: 7 });
});

test('adds a walk-in by name', async () => {
  await renderConsole();
  mockCommand('walk-ins');

  await pressButton('Add walk-in');
  await fillField('Name', ' Frankie ');
  await pressButton('Add to the stack');

  await expectCommand('walk-ins', expect.objectContaining({ name: 'Frankie' }));
});

test('moves an entry to the front', async () => {
  await renderConsole();
  mockCommand('reorder');

  await pressButton('Options for Alex');
  await pressButton(/Move to the front/);

  await expectCommand('reorder', { entryId: 'entry-Alex', position: 1 });
});

test('swaps a player on court with one in the stack', async () => {
  await renderConsole();
  mockCommand('substitute');

  await pressButton(/^Court 1/);
  await pressButton(/Swap a player/);
  await selectRadio('Dev');
  await selectRadio('Leo');

  await expectCommand('substitute', {
    courtId: 'court-1',
    outgoingPlayerId: 'player-Dev',
    incomingPlayerId: 'player-Leo',
  });
});

test('offers a short-handed game for a skipped entry', async () => {
  const alert = {
    reason: 'entrySkipped',
    entryId: 'entry-Alex',
    shortHandedPlayerCount: 2,
    splitEntryId: null,
  } as const;
  await renderConsole(buildStaffQueue({ alert }));
  mockCommand('short-handed');

  await pressButton('Play with 2');

  await expectCommand('short-handed', { entryId: 'entry-Alex' });
});

test('shows no controls to a player', async () => {
  mockApi.get(QUEUE_PATH, buildQueue());

  await renderScreen(RunQueueScreen, { params: { sessionId: SESSION_ID } });

  expect(await screen.findByText('For club staff')).toBeOnTheScreen();
});
