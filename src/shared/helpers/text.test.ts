import { formatCount, formatNameList, formatShortName, getInitials, joinDetails } from './text';

test.each([
  [1, '1 coach'],
  [0, '0 coaches'],
  [1200, '1,200 coaches'],
])('formatCount formats %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'coach', 'coaches')).toBe(expectedText);
});

test.each([
  [['Sam'], 'Sam'],
  [['Sam', 'Leo'], 'Sam and Leo'],
  [['Sam', 'Priya', 'Leo'], 'Sam, Priya and Leo'],
])('formatNameList formats %j as %s', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});

test('joinDetails skips absent parts', () => {
  expect(joinDetails('Austin', null, false, '6 courts')).toBe('Austin · 6 courts');
});

test('formatShortName abbreviates the last name', () => {
  expect(formatShortName('Ana Maria de Souza')).toBe('Ana S.');
});

test.each([
  [' maya  okafor ', 'MO'],
  ['Zoë', 'Z'],
  ['🏓 Ace', '🏓A'],
])('getInitials of "%s" is %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
