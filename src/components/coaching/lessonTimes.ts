import type { OpeningHours } from '@/api/generated/api.schemas';
import { SLOT_MINUTES } from '@/shared/courtGrid/model';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from '@/shared/helpers/clubTime';
import { addDaysToDate, getWeekday } from '@/shared/helpers/dates';

/** The half hours of `date` at which a lesson can start and still end by closing time. */
export function listLessonStartTimes(
  openingHours: OpeningHours[],
  date: string,
  lessonMinutes: number,
): string[] {
  const listOpeningStarts = (openingDate: string) =>
    openingHours
      .filter(({ weekday }) => weekday === getWeekday(openingDate))
      .flatMap((hours) => listStartMinutes(hours, lessonMinutes));
  const overnightStarts = listOpeningStarts(addDaysToDate(date, -1)).map(
    (minute) => minute - MINUTES_PER_DAY,
  );
  return [...overnightStarts, ...listOpeningStarts(date)]
    .filter((minute) => minute >= 0 && minute < MINUTES_PER_DAY)
    .map(fromMinuteOfDay);
}

/** In minutes since the opening date began, so a start after midnight is 1440 or more. */
function listStartMinutes(hours: OpeningHours, lessonMinutes: number): number[] {
  const [opens, closes] = [toMinuteOfDay(hours.opens), toMinuteOfDay(hours.closes)];
  const latestStart = (closes > opens ? closes : closes + MINUTES_PER_DAY) - lessonMinutes;
  const startCount = Math.floor((latestStart - opens) / SLOT_MINUTES) + 1;
  return Array.from({ length: startCount }, (_, index) => opens + index * SLOT_MINUTES);
}
