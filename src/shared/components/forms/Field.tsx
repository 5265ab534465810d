import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Caption, Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';

type FieldLayoutProps = {
  label: string;
  hint?: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** Shares a `Row` equally with its siblings. */
  fill?: boolean;
};

/** The props that every react-hook-form field takes. */
export type FormFieldProps<Values extends FieldValues, Output> = FieldLayoutProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type FieldProps = FieldLayoutProps & { error?: string; counter?: string; children: ReactNode };

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, hideLabel, fill, error, counter, children }: FieldProps) {
  return (
    <Stack gap="sm" style={fill && styles.fill}>
      {!hideLabel && <Text variant="heading">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          {error ? (
            <Text role="alert" variant="captionStrong" color="error" style={styles.message}>
              {error}
            </Text>
          ) : (
            <Caption style={styles.message}>{hint}</Caption>
          )}
          {counter ? <Caption tabular>{counter}</Caption> : null}
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'flex-start' },
  message: { flex: 1 },
});
