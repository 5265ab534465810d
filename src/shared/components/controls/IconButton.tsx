import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { radius, sizes } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

const variantColors = {
  surface: { background: 'surface', foreground: 'text' },
  tonal: { background: 'primaryContainer', foreground: 'primaryText' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
  inverse: { background: 'formHeaderControl', foreground: 'onInverse' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. Include `badgeCount` in it, because the badge is decorative. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  badgeCount?: number;
  disabled?: boolean;
  requiresNetwork?: boolean;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'surface', badgeCount = 0 } = props;
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const isDisabled = Boolean(props.disabled || (props.requiresNetwork && !isOnline));
  const { background, foreground } = variantColors[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        variant === 'tonal' && styles.square,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={isDisabled ? 'textDisabled' : foreground} />
      {badgeCount > 0 && (
        <Badge
          aria-hidden
          allowFontScaling={false}
          size={18}
          style={[styles.badge, { backgroundColor: colors.primary, color: colors.onPrimary }]}
        >
          {badgeCount > 9 ? '9+' : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: radius.tile },
  badge: { position: 'absolute', top: -1, right: -1, fontSize: 11 },
});
