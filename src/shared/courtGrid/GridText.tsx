import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { Text, type TextProps } from '@/shared/components/display/Text';

/** Text for a cell or header, whose size is fixed. */
export function GridText(props: TextProps) {
  return (
    <Text
      variant="label"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      {...props}
    />
  );
}
