import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import {
  Button,
  Caption,
  Field,
  MultiChipGroup,
  Row,
  Stack,
  TimeField,
  weekdayOptions,
} from '@/shared/components';
import { formatWeekdays } from '@/shared/helpers/dates';
import { type HoursGroup, listClosedWeekdays } from '@/shared/helpers/openingHours';

import type { openingHoursSchema } from './schemas';

type OpeningHoursValues = z.input<typeof openingHoursSchema>;

const MAX_GROUP_COUNT = 7;

export const DEFAULT_HOURS = { opens: '07:00', closes: '22:00' };

/** The fields of `openingHoursSchema`. Render them inside a `FormProvider`. */
export function OpeningHoursFields() {
  const { control, setValue } = useFormContext<OpeningHoursValues>();
  const { errors } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'openingHours' });
  const groups = useWatch({ control, name: 'openingHours' });
  const closedWeekdays = listClosedWeekdays(groups);

  // A weekday has one set of hours, so selecting it in one group removes it from the others.
  const assignWeekdays = (targetIndex: number, weekdays: number[]) =>
    groups.forEach((group, index) => {
      const otherWeekdays = group.weekdays.filter((weekday) => !weekdays.includes(weekday));
      setValue(`openingHours.${index}.weekdays`, index === targetIndex ? weekdays : otherWeekdays, {
        shouldDirty: true,
      });
    });

  const error = errors.openingHours?.root ?? errors.openingHours;
  return (
    <Field label="Opening hours" error={closedWeekdays.length === 7 ? error?.message : undefined}>
      <Stack gap="lg">
        {fields.map(({ id, ...initialGroup }, index) => (
          <HoursGroupFields
            key={id}
            index={index}
            group={groups[index] ?? initialGroup}
            onWeekdaysChange={(weekdays) => assignWeekdays(index, weekdays)}
            onRemove={index > 0 ? () => remove(index) : undefined}
          />
        ))}
      </Stack>
      {closedWeekdays.length > 0 && <Caption>Closed: {formatWeekdays(closedWeekdays)}</Caption>}
      {fields.length < MAX_GROUP_COUNT && (
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label="Different hours on some days"
          onPress={() => append({ weekdays: closedWeekdays, ...DEFAULT_HOURS })}
        />
      )}
    </Field>
  );
}

type HoursGroupFieldsProps = {
  index: number;
  group: HoursGroup;
  onWeekdaysChange: (weekdays: number[]) => void;
  onRemove?: () => void;
};

function HoursGroupFields({ index, group, onWeekdaysChange, onRemove }: HoursGroupFieldsProps) {
  const { control } = useFormContext<OpeningHoursValues>();
  const timeProps = { control, hideLabel: true, fill: true };

  return (
    <Stack gap="sm">
      {onRemove && (
        <Row justify="space-between">
          <Caption>Other days</Caption>
          <Button
            variant="text"
            size="small"
            label="Remove"
            aria-label="Remove these hours"
            onPress={onRemove}
          />
        </Row>
      )}
      <MultiChipGroup
        label="Days"
        layout="fill"
        options={weekdayOptions}
        value={group.weekdays}
        onChange={onWeekdaysChange}
      />
      <Row>
        <TimeField {...timeProps} name={`openingHours.${index}.opens`} label="Opens" />
        <Caption>to</Caption>
        <TimeField {...timeProps} name={`openingHours.${index}.closes`} label="Closes" />
      </Row>
      {group.closes <= group.opens && (
        <Caption>
          {group.closes === group.opens ? 'Open 24 hours.' : 'Closes the next day.'}
        </Caption>
      )}
    </Stack>
  );
}
