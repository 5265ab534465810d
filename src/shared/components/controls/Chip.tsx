import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Grows to share its row with its siblings. */
  fill?: boolean;
  'aria-label'?: string;
};

function getForeground({ role = 'button', selected, disabled }: ChipProps): ColorName {
  if (selected) return 'onPrimary';
  if (disabled) return 'textDisabled';
  return role === 'button' ? 'primaryText' : 'text';
}

export function Chip(props: ChipProps) {
  const { label, icon, role = 'button', selected = false } = props;
  const { colors } = useAppTheme();
  const foreground = getForeground(props);

  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={props.disabled}
      onPress={() => {
        playSelectionHaptic();
        props.onPress();
      }}
      style={[
        styles.chip,
        props.fill && styles.fill,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text
        variant="bodyMedium"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
