import { formatDistance } from './distance';

test.each([
  [1287, 'US', '0.8 mi'],
  [1287, 'CA', '1.3 km'],
  [12_400, 'AU', '12 km'],
  [3_000_000, 'US', '1,864 mi'],
  [0, 'US', '0.1 mi'],
])('formatDistance formats %i meters in %s as %s', (meters, regionCode, expectedText) => {
  expect(formatDistance(meters, regionCode)).toBe(expectedText);
});
