import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { playSelectionHaptic } from '@/shared/helpers/haptics';

import { Text } from '../display/Text';
import { IconButton } from './IconButton';

export type StepperProps = {
  /** Completes the buttons' accessible names: "Increase {label}". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** `large` fills the width and shows the value at display size. */
  size?: 'large' | 'small';
};

export function Stepper(props: StepperProps) {
  const { label, value, min, max, size = 'small' } = props;

  const changeValue = (delta: number) => {
    playSelectionHaptic();
    props.onChange(Math.min(max, Math.max(min, value + delta)));
  };

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        variant="tonal"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text
        variant={size === 'large' ? 'display' : 'title'}
        align="center"
        aria-live="polite"
        style={styles[size]}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  large: { flex: 1 },
  small: { minWidth: 36 },
});
