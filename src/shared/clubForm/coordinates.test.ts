import { parseCoordinates } from './coordinates';

test.each([
  '30.2672, -97.7431',
  '30.2672,-97.7431',
  ' (30.2672, −97.7431) ',
  '30,2672 -97,7431',
  '30,2672; -97,7431',
  '30.2672° N, 97.7431° W',
])('parseCoordinates parses "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 30.2672, lng: -97.7431 });
});

test.each(['', 'Austin', '30.2672', '-97.7431, 30.2672', '30, 181'])(
  'parseCoordinates rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
