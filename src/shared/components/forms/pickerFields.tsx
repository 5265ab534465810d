import { type FieldValues, useController } from 'react-hook-form';

import { formatTime } from '@/shared/helpers/clubTime';
import { formatDate } from '@/shared/helpers/dates';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { PickerButton } from '../controls/PickerButton';
import { type DateBounds, DateSheet } from '../sheets/DateSheet';
import { type SelectOption, SelectSheet } from '../sheets/SelectSheet';
import { TimeSheet } from '../sheets/TimeSheet';
import { Field, type FormFieldProps } from './Field';

type PickerFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  placeholder?: string;
  disabled?: boolean;
};

/** Connects a `PickerButton` and its sheet to one form value. */
function usePickerField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output>,
) {
  const { control, name, label, placeholder, disabled } = props;
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  return {
    value: field.value,
    error: fieldState.error?.message,
    buttonProps: { label, placeholder, disabled, invalid: fieldState.invalid, onPress: sheet.open },
    sheetProps: {
      title: label,
      visible: sheet.isOpen,
      value: field.value,
      onClose: sheet.close,
      onSelect: field.onChange,
    },
  };
}

export function SelectField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output> & {
    options: readonly SelectOption<unknown>[];
    searchable?: boolean;
  },
) {
  const { value, error, buttonProps, sheetProps } = usePickerField(props);
  const selectedOption = props.options.find((option) => option.value === value);
  return (
    <Field {...props} error={error}>
      <PickerButton {...buttonProps} valueText={selectedOption?.label} />
      <SelectSheet {...sheetProps} options={props.options} searchable={props.searchable} />
    </Field>
  );
}

/** Holds a date such as "2027-06-04". */
export function DateField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output> & DateBounds,
) {
  const { value, error, buttonProps, sheetProps } = usePickerField(props);
  return (
    <Field {...props} error={error}>
      <PickerButton
        {...buttonProps}
        icon="calendar-month-outline"
        valueText={value ? formatDate(value) : undefined}
      />
      <DateSheet {...sheetProps} minDate={props.minDate} maxDate={props.maxDate} />
    </Field>
  );
}

/** Holds a time of day such as "18:30". */
export function TimeField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output> & { minuteStep?: number },
) {
  const { value, error, buttonProps, sheetProps } = usePickerField(props);
  return (
    <Field {...props} error={error}>
      <PickerButton
        {...buttonProps}
        icon="clock-outline"
        valueText={value ? formatTime(value) : undefined}
      />
      <TimeSheet {...sheetProps} minuteStep={props.minuteStep} />
    </Field>
  );
}
