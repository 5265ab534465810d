import { addDays } from 'date-fns';

import type { CourtSearchCriteria } from '@/hooks/apis/booking/useCourtSearch';
import { SLOT_MINUTES } from '@/shared/courtGrid/model';
import { fromMinuteOfDay } from '@/shared/helpers/clubTime';
import { fromCalendarDate } from '@/shared/helpers/dates';

const MIN_LEAD_MINUTES = 30;
const EARLIEST_START_MINUTE = 7 * 60;
const LATEST_START_MINUTE = 21 * 60;

/** An hour at the next slot that the player can reach, by the phone's clock, or the next morning. */
export function createInitialCriteria(now: Date): CourtSearchCriteria {
  const arrivalMinute = now.getHours() * 60 + now.getMinutes() + MIN_LEAD_MINUTES;
  const slotMinute = Math.ceil(arrivalMinute / SLOT_MINUTES) * SLOT_MINUTES;
  const isTooLate = slotMinute > LATEST_START_MINUTE;
  const startMinute = Math.max(isTooLate ? 0 : slotMinute, EARLIEST_START_MINUTE);
  return {
    date: fromCalendarDate(isTooLate ? addDays(now, 1) : now),
    startTime: fromMinuteOfDay(startMinute),
    minutes: 60,
  };
}
