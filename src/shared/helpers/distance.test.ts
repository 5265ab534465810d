import { formatDistance } from './distance';

test.each([
  [1287, 'en-US', '0.8 mi'],
  [1287, 'fr-CA', '1.3 km'],
  [12_400, 'en-AU', '12 km'],
  [3_000_000, 'en-US', '1,864 mi'],
  [0, 'en-US', '0.1 mi'],
])('formatDistance formats %i meters in %s as %s', (meters, locale, expectedText) => {
  expect(formatDistance(meters, locale)).toBe(expectedText);
});
