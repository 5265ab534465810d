import { Keyboard, StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

type PickerButtonProps = {
  label: string;
  /** The current value as text, or undefined to show `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  /** A leading icon, which replaces the trailing chevron. */
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A field-shaped button that opens a picker. Its accessible name is "{label}: {value}". */
export function PickerButton(props: PickerButtonProps) {
  const { label, valueText, placeholder = 'Choose', icon, invalid, disabled } = props;
  const { colors } = useAppTheme();
  const text = valueText ?? placeholder;

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        props.onPress();
      }}
      style={[
        styles.button,
        {
          backgroundColor: disabled ? colors.surfaceMuted : colors.surface,
          borderColor: invalid ? colors.error : colors.outline,
        },
      ]}
    >
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <Text
        variant="bodyLarge"
        color={valueText && !disabled ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </Text>
      {!icon && <Icon name="chevron-down" size={20} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
