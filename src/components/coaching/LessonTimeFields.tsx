import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import { Caption, DateField, Row, SelectField, Stack, Text } from '@/shared/components';
import { formatTime, getClubNow, getZoneLabel } from '@/shared/helpers/clubTime';
import { dateSchema, timeSchema } from '@/shared/helpers/schemas';

import { listLessonStartTimes } from './lessonTimes';

export const lessonTimeSchema = z.object({ date: dateSchema, startTime: timeSchema });

type LessonTimeFieldsProps = { club: Club; minutes: number; title: string };

/** Needs a `FormProvider` whose values include those of `lessonTimeSchema`. */
export function LessonTimeFields({ club, minutes, title }: LessonTimeFieldsProps) {
  const { control, setValue } = useFormContext<z.input<typeof lessonTimeSchema>>();
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });
  const times = listLessonStartTimes(club.openingHours, date, minutes).filter(
    (time) => `${date}T${time}` > getClubNow(club.now),
  );
  const zoneLabel = getZoneLabel(club.now);

  // Another date or duration can exclude `startTime`, which the field then no longer shows.
  const isStartTimeExcluded = startTime !== '' && !times.includes(startTime);
  useEffect(() => {
    if (isStartTimeExcluded) setValue('startTime', '');
  }, [isStartTimeExcluded, setValue]);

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
      {times.length === 0 && <Caption>No times left on that day. Pick another.</Caption>}
      {zoneLabel && <Caption>Times are the club’s ({zoneLabel}).</Caption>}
    </Stack>
  );
}
