import { buildReservation, buildSchedule, SCHEDULE_DATE } from '@test/builders/schedule';

import { findInitialTime } from './scheduleGrid';

const EARLY_PERIOD = {
  start: `${SCHEDULE_DATE}T09:30:00-05:00`,
  end: `${SCHEDULE_DATE}T10:00:00-05:00`,
};

/** The club opens at the end of `EARLY_PERIOD`, which a reservation of `kind` occupies. */
function buildEarlySchedule(kind: 'session' | 'closure') {
  const schedule = buildSchedule([buildReservation({ ...EARLY_PERIOD, kind })]);
  const closedSlot = { ...EARLY_PERIOD, price: 0, ended: true, closed: true };
  return { ...schedule, slots: [closedSlot, ...schedule.slots] };
}

test('starts at an unfinished session before the opening time', () => {
  const now = Date.parse(EARLY_PERIOD.start);

  expect(findInitialTime(buildEarlySchedule('session'), now)).toBe(EARLY_PERIOD.start);
});

test('starts at the opening time once that session has ended', () => {
  const now = Date.parse(EARLY_PERIOD.end);

  expect(findInitialTime(buildEarlySchedule('session'), now)).toBe(EARLY_PERIOD.end);
});

test('starts at the opening time when a closure precedes it', () => {
  const now = Date.parse(EARLY_PERIOD.start);

  expect(findInitialTime(buildEarlySchedule('closure'), now)).toBe(EARLY_PERIOD.end);
});
