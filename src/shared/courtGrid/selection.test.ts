import { toClubTime } from '@test/builders/bookings';

import { updateSelection } from './selection';

function parseRange(text: string, courtId = 'court-1') {
  const [start = '', end = ''] = text.split('-');
  return { courtId, start: toClubTime(start), end: toClubTime(end) };
}

const LIMITS = { blocks: [parseRange('13:00-13:30')], maxSlotCount: 4 };

test.each([
  ['a later cell extends the end', '10:00-10:30', '11:00-11:30', '10:00-11:30'],
  ['an earlier cell extends the start', '10:00-10:30', '09:30-10:00', '09:30-10:30'],
  ['the first cell is removed', '10:00-11:30', '10:00-10:30', '10:30-11:30'],
  ['the last cell is removed', '10:00-11:30', '11:00-11:30', '10:00-11:00'],
  ['a middle cell becomes the last', '10:00-12:00', '10:30-11:00', '10:00-11:00'],
  ['a fifth adjacent cell is ignored', '10:00-12:00', '12:00-12:30', '10:00-12:00'],
  ['a distant cell starts a new selection', '10:00-10:30', '12:00-12:30', '12:00-12:30'],
  ['a cell beyond a block starts a new selection', '12:30-13:00', '13:30-14:00', '13:30-14:00'],
])('%s', (_name, selection, cell, expected) => {
  expect(updateSelection(parseRange(selection), parseRange(cell), LIMITS)).toEqual(
    parseRange(expected),
  );
});

test('the only selected cell clears the selection', () => {
  const cell = parseRange('10:00-10:30');
  expect(updateSelection(cell, cell, LIMITS)).toBeNull();
});

test('a cell on another court starts a new selection', () => {
  const cell = parseRange('10:30-11:00', 'court-2');
  expect(updateSelection(parseRange('10:00-10:30'), cell, LIMITS)).toEqual(cell);
});
