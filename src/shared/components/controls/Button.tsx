import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

type ButtonColors = { background: ColorName; foreground: ColorName; border?: ColorName };

const variantColors = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primaryText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  outline: { background: 'surface', foreground: 'primaryText', border: 'outline' },
  text: { background: 'transparent', foreground: 'primaryText' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  destructiveText: { background: 'transparent', foreground: 'error' },
} as const satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof variantColors;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. Set it on every write. */
  requiresNetwork?: boolean;
  /** Shares a `Row` equally with its siblings. */
  fill?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return variantColors[variant];
  const isTransparent = variantColors[variant].background === 'transparent';
  return { background: isTransparent ? 'transparent' : 'surfaceMuted', foreground: 'textDisabled' };
}

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'primary', size = 'large', loading = false } = props;
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const isDisabled = Boolean(props.disabled || (props.requiresNetwork && !isOnline));
  const { background, foreground, border } = getButtonColors(variant, isDisabled && !loading);

  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={loading}
      disabled={isDisabled || loading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border ?? 'transparent'] },
        background === 'transparent' && styles.transparent,
        props.fill && styles.fill,
        props.style,
      ]}
    >
      {/* The label stays in the layout while loading, so the button keeps its width. */}
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={foreground} />}
        <Text
          variant={size === 'large' ? 'heading' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minWidth: sizes.touchTarget, borderWidth: 1 },
  large: { minHeight: sizes.control, paddingHorizontal: 20, borderRadius: radius.button },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radius.tile },
  transparent: { paddingHorizontal: 0 },
  fill: { flexGrow: 1, flexBasis: 0, alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
