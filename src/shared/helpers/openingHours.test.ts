import { formatHours, groupOpeningHours, listClosedWeekdays } from './openingHours';

const weekdayHours = { opens: '06:00', closes: '22:00' };
const weekendHours = { opens: '08:00', closes: '18:30' };

test('groupOpeningHours groups equal hours from Monday', () => {
  const groups = groupOpeningHours([
    { weekday: 0, ...weekendHours },
    { weekday: 1, ...weekdayHours },
    { weekday: 6, ...weekendHours },
  ]);

  expect(groups).toEqual([
    { weekdays: [1], ...weekdayHours },
    { weekdays: [6, 0], ...weekendHours },
  ]);
});

test('listClosedWeekdays returns the days in no group', () => {
  expect(listClosedWeekdays([{ weekdays: [1, 2, 3, 4, 5], ...weekdayHours }])).toEqual([6, 0]);
});

test.each([
  [weekendHours, '8 AM–6:30 PM'],
  [{ opens: '00:00', closes: '00:00' }, 'Open 24 hours'],
])('formatHours formats %j as %s', (hours, expectedText) => {
  expect(formatHours(hours)).toBe(expectedText);
});
