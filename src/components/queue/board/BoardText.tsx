import type { ColorName } from '@/constants/colors';
import { Text } from '@/shared/components';

type BoardTextProps = { size: number; color?: ColorName; children: string };

/** One line sized from the window, so the system's text size does not apply. */
export function BoardText({ size, color = 'onInverse', children }: BoardTextProps) {
  return (
    <Text
      variant="title"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.25, flexShrink: 1 }}
    >
      {children}
    </Text>
  );
}
