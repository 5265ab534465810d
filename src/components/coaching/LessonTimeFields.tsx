import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import { Caption, DateField, Row, SelectField, Stack, Text } from '@/shared/components';
import {
  formatTime,
  fromMinuteOfDay,
  getClubNow,
  getZoneLabel,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '@/shared/helpers/clubTime';
import { getWeekday } from '@/shared/helpers/dates';
import { dateSchema, timeSchema } from '@/shared/helpers/schemas';

const STEP_MINUTES = 30;

export const lessonTimeSchema = z.object({ date: dateSchema, startTime: timeSchema });

/** The half hours from opening that are still ahead on `date`. The server checks the lesson's end. */
function listStartTimes(club: Club, date: string): string[] {
  const hours = club.openingHours.find(({ weekday }) => weekday === getWeekday(date));
  if (!hours) return [];
  const [opens, closes] = [toMinuteOfDay(hours.opens), toMinuteOfDay(hours.closes)];
  const stepCount = Math.floor(
    ((closes > opens ? closes : MINUTES_PER_DAY) - opens) / STEP_MINUTES,
  );
  const times = Array.from({ length: stepCount }, (_, index) =>
    fromMinuteOfDay(opens + index * STEP_MINUTES),
  );
  return times.filter((time) => `${date}T${time}` > getClubNow(club.now));
}

/** Needs a `FormProvider` whose values include those of `lessonTimeSchema`. */
export function LessonTimeFields({ club, title }: { club: Club; title: string }) {
  const { control } = useFormContext<z.input<typeof lessonTimeSchema>>();
  const times = listStartTimes(club, useWatch({ control, name: 'date' }));
  const zoneLabel = getZoneLabel(club.now);

  return (
    <Stack gap="sm">
      <Text variant="heading">{title}</Text>
      <Row align="flex-start">
        <DateField fill hideLabel control={control} name="date" label="Date" minDate={club.today} />
        <SelectField
          fill
          hideLabel
          control={control}
          name="startTime"
          label="Time"
          placeholder="Pick a time"
          disabled={times.length === 0}
          options={times.map((value) => ({ value, label: formatTime(value) }))}
        />
      </Row>
      {times.length === 0 && <Caption>The club is closed then. Pick another day.</Caption>}
      {zoneLabel && <Caption>Times are the club’s ({zoneLabel}).</Caption>}
    </Stack>
  );
}
