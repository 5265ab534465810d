import { buildCourtEntry, buildQueue, buildQueuePlayer } from '@test/builders/queue';

import { formatCallNames } from './playerNames';

const host = buildQueuePlayer('Jun Takeda');
const guests = [1, 2].map((index) => ({
  ...host,
  id: `guest-${index}`,
  kind: 'unnamedGuest' as const,
}));

test('counts unnamed guests with their host', () => {
  const players = [host, ...guests, buildQueuePlayer('Jo Lindqvist')];

  expect(formatCallNames(buildQueue({ entries: [] }), players)).toBe('Jun +2 and Jo');
});

test('names unnamed guests after a host who is not with them', () => {
  expect(formatCallNames(buildQueue(), guests)).toBe("Jun's 2 guests");
});

test('adds the last initial to a first name that two players share', () => {
  const entry = buildCourtEntry(['Sam Kowalski', 'Sam Barros', 'Ana Ruiz']);

  expect(formatCallNames(buildQueue({ entries: [entry] }), entry.players)).toBe(
    'Sam K., Sam B. and Ana',
  );
});

test('adds the last initial to a removed player whose first name is still in the queue', () => {
  const queue = buildQueue({ entries: [buildCourtEntry(['Sam Barros', 'Ana Ruiz'])] });

  expect(formatCallNames(queue, [buildQueuePlayer('Sam Kowalski')])).toBe('Sam K.');
});
