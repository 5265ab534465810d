import { type FieldValues, useController } from 'react-hook-form';

import { getWeekdayName, WEEKDAYS } from '@/shared/helpers/dates';

import { ChipGroup, type ChipLayout, type ChipOption, MultiChipGroup } from '../controls/ChipGroup';
import { Stepper, type StepperProps } from '../controls/Stepper';
import { SwitchRow, type SwitchRowProps } from '../controls/SwitchRow';
import { Caption, Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { Field, type FormFieldProps } from './Field';

type ChipFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: readonly ChipOption<unknown>[];
  layout?: ChipLayout;
};

export function ChipField<Values extends FieldValues, Output>(
  props: ChipFieldProps<Values, Output>,
) {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <ChipGroup {...props} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function MultiChipField<Values extends FieldValues, Output>(
  props: ChipFieldProps<Values, Output>,
) {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <MultiChipGroup {...props} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export const weekdayOptions = WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: getWeekdayName(weekday, 'short'),
  'aria-label': getWeekdayName(weekday),
}));

/** Holds an array of `weekday` values, where 0 is Sunday. */
export function WeekdaysField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <MultiChipField {...props} layout="fill" options={weekdayOptions} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Pick<FormFieldProps<Values, Output>, 'control' | 'name'> &
  Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

/** Holds a number. */
export function StepperField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Omit<StepperProps, 'value' | 'onChange' | 'size'>,
) {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <Field hideLabel label={props.label} error={fieldState.error?.message}>
      <Row>
        <Stack fill gap="xxs">
          <Text variant="heading">{props.label}</Text>
          {props.hint ? <Caption>{props.hint}</Caption> : null}
        </Stack>
        <Stepper {...props} value={field.value} onChange={field.onChange} />
      </Row>
    </Field>
  );
}
