import { type FieldValues, useController } from 'react-hook-form';

import { formatMoneyInput, getCurrencyExponent, getCurrencySymbol } from '@/shared/helpers/money';
import { MAX_NOTE_LENGTH } from '@/shared/helpers/schemas';

import { TextInput, type TextInputProps } from '../controls/TextInput';
import { Field, type FormFieldProps } from './Field';

type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> & {
    /** Shows "34 / limit". The schema enforces the limit, so pasted text is never cut. */
    characterLimit?: number;
  };

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, hint, hideLabel, fill, characterLimit, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';

  return (
    <Field
      label={props.label}
      hint={hint}
      hideLabel={hideLabel}
      fill={fill}
      error={error?.message}
      counter={characterLimit ? `${text.length} / ${characterLimit}` : undefined}
    >
      <TextInput
        {...inputProps}
        ref={ref}
        value={text}
        invalid={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

export function MultilineField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField multiline characterLimit={MAX_NOTE_LENGTH} {...props} />;
}

/** Holds typed text; validate it with `createMoneySchema`. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...props
}: TextFieldProps<Values, Output> & { currency: string }) {
  return (
    <TextField
      inputMode={getCurrencyExponent(currency) === 0 ? 'numeric' : 'decimal'}
      prefix={getCurrencySymbol(currency)}
      placeholder={formatMoneyInput(0, currency)}
      {...props}
    />
  );
}

/** Holds typed text; validate it with a schema that calls `parseDecimal`. */
export function DecimalField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="decimal" {...props} />;
}

/** Holds typed text; validate it with `createIntegerSchema`. */
export function IntegerField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="numeric" {...props} />;
}
