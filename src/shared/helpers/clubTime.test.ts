import {
  formatClubDateTime,
  formatClubDay,
  formatTime,
  formatTimeCompact,
  formatTimeRange,
  fromMinuteOfDay,
  getClubToday,
  getZoneLabel,
} from './clubTime';

function setPhoneOffset(offsetMinutes: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['00:00', '12:00 AM'],
  ['12:05', '12:05 PM'],
  ['2027-06-04T17:30:00-05:00', '5:30 PM'],
  // This wall-clock time does not exist in the United States, where the phone may be.
  ['2027-03-14T02:30:00+09:00', '2:30 AM'],
])('formatTime formats %s as %s', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText);
});

test('formatTimeCompact omits zero minutes', () => {
  expect(formatTimeCompact('22:00')).toBe('10 PM');
});

test.each([
  ['17:30', '19:00', '5:30–7:00 PM'],
  ['11:00', '13:00', '11:00 AM–1:00 PM'],
  ['06:00', '01:00', '6:00 AM–1:00 AM'],
])('formatTimeRange formats %s to %s as %s', (start, end, expectedText) => {
  expect(formatTimeRange(start, end)).toBe(expectedText);
});

test('fromMinuteOfDay wraps at midnight', () => {
  expect(fromMinuteOfDay(24 * 60 + 30)).toBe('00:30');
});

test('formatClubDateTime shows a Sydney time on a phone in São Paulo', () => {
  setPhoneOffset(-180);

  expect(formatClubDateTime('2027-02-08T09:00:00+11:00')).toBe('Mon, Feb 8, 9:00 AM GMT+11');
});

test.each([
  ['2027-06-04T10:00:00-05:00', null],
  ['2027-06-04T10:00:00-07:00', 'GMT−7'],
  ['2027-06-04T10:00:00+05:30', 'GMT+5:30'],
  ['2027-06-04T10:00:00Z', 'GMT'],
])('getZoneLabel for %s on a phone at UTC−5 is %s', (timestamp, expectedLabel) => {
  setPhoneOffset(-300);

  expect(getZoneLabel(timestamp)).toBe(expectedLabel);
});

test("getClubToday uses the club's offset", () => {
  const now = Date.parse('2027-02-07T22:00:00Z');

  expect(getClubToday('2027-02-10T09:00:00+11:00', now)).toBe('2027-02-08');
});

test("formatClubDay is relative to the club's date", () => {
  const now = Date.parse('2027-06-05T02:00:00Z');

  expect(formatClubDay('2027-06-05T09:00:00-05:00', now)).toBe('Tomorrow');
});
