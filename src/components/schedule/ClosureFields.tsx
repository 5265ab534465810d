import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { Club, Court } from '@/api/generated/api.schemas';
import {
  Caption,
  Chip,
  DateField,
  MultiChipField,
  Row,
  Stack,
  TextField,
  TimeField,
} from '@/shared/components';

import type { closureSchema } from './closureSchema';

type ClosureFieldsProps = {
  club: Club;
  form: UseFormReturn<z.input<typeof closureSchema>, unknown, z.output<typeof closureSchema>>;
};

const COMMON_REASONS = ['Rain', 'Maintenance', 'Private event'];
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ClosureFields({ club, form: { control, setValue } }: ClosureFieldsProps) {
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const outdoorCourts = club.courts.filter(({ indoor }) => !indoor);
  const hasBothSettings = outdoorCourts.length > 0 && outdoorCourts.length < club.courts.length;
  const selectCourts = (courts: Court[]) =>
    setValue(
      'courtIds',
      courts.map(({ id }) => id),
      SET_OPTIONS,
    );

  return (
    <>
      <Stack gap="sm">
        <MultiChipField
          control={control}
          name="courtIds"
          label="Which courts?"
          layout="wrap"
          options={club.courts.map(({ id, label }) => ({ value: id, label }))}
        />
        <Row wrap gap="sm">
          <Chip icon="select-all" label="All courts" onPress={() => selectCourts(club.courts)} />
          {hasBothSettings && (
            <Chip
              icon="weather-pouring"
              label="All outdoor"
              onPress={() => selectCourts(outdoorCourts)}
            />
          )}
        </Row>
      </Stack>
      <DateField control={control} name="date" label="Date" minDate={club.today} />
      <Stack gap="sm">
        <Row align="flex-start">
          <TimeField fill control={control} name="startTime" label="From" />
          <TimeField fill control={control} name="endTime" label="Until" />
        </Row>
        {endTime <= startTime && endTime !== '00:00' && (
          <Caption>The closure ends on the next day.</Caption>
        )}
      </Stack>
      <Stack gap="sm">
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="Players whose time is cancelled see this."
        />
        <Row wrap gap="sm">
          {COMMON_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => setValue('reason', reason, SET_OPTIONS)}
            />
          ))}
        </Row>
      </Stack>
    </>
  );
}
