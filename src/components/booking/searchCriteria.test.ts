import { createInitialCriteria } from './searchCriteria';

test.each([
  ['2027-06-01T17:10', '2027-06-01', '18:00'],
  ['2027-06-01T02:00', '2027-06-01', '07:00'],
  ['2027-06-01T23:45', '2027-06-02', '07:00'],
])('at %s the search starts on %s at %s', (now, date, startTime) => {
  expect(createInitialCriteria(new Date(now))).toEqual({ date, startTime, minutes: 60 });
});
