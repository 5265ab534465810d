import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import { SLOT_MINUTES } from '@/shared/courtGrid/model';
import { fromMinuteOfDay, getClubNow, toMinuteOfDay } from '@/shared/helpers/clubTime';
import { getWeekday } from '@/shared/helpers/dates';
import { createRequiredTextSchema, dateSchema, timeSchema } from '@/shared/helpers/schemas';

export const closureSchema = z.object({
  courtIds: z.array(z.string()).min(1, 'Pick at least one court.'),
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  reason: createRequiredTextSchema('Say why the courts are closed.'),
});

/** From the current slot, or from opening on another day, until closing. */
export function createClosureDefaults(club: Club, date: string): z.input<typeof closureSchema> {
  const { opens = '00:00', closes = '00:00' } =
    club.openingHours.find(({ weekday }) => weekday === getWeekday(date)) ?? {};
  const currentSlot = fromMinuteOfDay(
    Math.floor(toMinuteOfDay(getClubNow(club.now)) / SLOT_MINUTES) * SLOT_MINUTES,
  );
  const isOpenNow = date === club.today && currentSlot > opens && club.closesAt !== null;
  return {
    courtIds: [],
    date,
    startTime: isOpenNow ? currentSlot : opens,
    endTime: closes,
    reason: '',
  };
}
