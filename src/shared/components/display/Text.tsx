import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { type TextVariant, textVariants } from '@/constants/typography';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for countdowns and columns of numbers. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

/** Secondary 13-point text. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}
