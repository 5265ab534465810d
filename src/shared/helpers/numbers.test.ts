import { formatOrdinal, formatPercent } from './numbers';

test.each(['1st', '2nd', '3rd', '4th', '11th', '13th', '21st', '112th'])(
  'formatOrdinal produces %s',
  (expectedText) => {
    expect(formatOrdinal(parseInt(expectedText, 10))).toBe(expectedText);
  },
);

test('formatPercent rounds to a whole percentage', () => {
  expect(formatPercent(2 / 3)).toBe('67%');
});
