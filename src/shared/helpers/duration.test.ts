import { formatCountdown, formatDuration, formatPhoneTime, formatTimeAgo } from './duration';

const NOW = new Date(2027, 0, 17, 15, 0).getTime();

test.each([
  [90, '90 min'],
  [120, '2 hr'],
  [150, '2 hr 30 min'],
])('formatDuration formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('formatCountdown pads the seconds', () => {
  expect(formatCountdown(545)).toBe('9:05');
});

test.each([
  [0, 'Just now'],
  [5, '5 min ago'],
  [190, '3 hr ago'],
  [2880, 'Jan 15'],
])('formatTimeAgo formats %i elapsed minutes as %s', (minutes, expectedText) => {
  expect(formatTimeAgo(NOW - minutes * 60_000, NOW)).toBe(expectedText);
});

test.each([
  [17, '9:12 AM'],
  [16, 'Jan 16, 9:12 AM'],
])('formatPhoneTime formats January %i as %s', (day, expectedText) => {
  expect(formatPhoneTime(new Date(2027, 0, day, 9, 12).getTime(), NOW)).toBe(expectedText);
});
