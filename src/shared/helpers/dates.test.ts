import { formatRelativeDate, formatWeekdays, getWeekday, listDates } from './dates';

test('listDates crosses the end of a month', () => {
  expect(listDates('2027-02-27', 3)).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

test('getWeekday reads the wall-clock date of a timestamp', () => {
  expect(getWeekday('2027-01-17T23:30:00-08:00')).toBe(0);
});

test.each([
  ['2027-01-16', 'Today'],
  ['2027-01-17', 'Tomorrow'],
  ['2027-01-15', 'Yesterday'],
  ['2027-01-19', 'Tue, Jan 19'],
  ['2026-12-01', 'Dec 1, 2026'],
])('formatRelativeDate formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-16')).toBe(expectedText);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[5, 1, 3, 4], 'Mon, Wed–Fri'],
])('formatWeekdays formats %j as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});
