import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { formatDate, formatLongDate } from '@/shared/helpers/dates';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Text } from './Text';

type DateTileProps = {
  /** A date or a club timestamp. */
  date: string;
  /** The line above the day number. Months suit dates outside the current week. */
  caption?: 'weekday' | 'month';
  background?: ColorName;
  foreground?: ColorName;
};

export function DateTile({
  date,
  caption = 'weekday',
  background = 'primaryContainer',
  foreground = 'primaryText',
}: DateTileProps) {
  const { colors } = useAppTheme();
  const textProps = { color: foreground, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  return (
    <View
      role="img"
      aria-label={formatLongDate(date)}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="label" style={styles.caption} {...textProps}>
        {formatDate(date, caption === 'weekday' ? 'EEE' : 'MMM')}
      </Text>
      <Text variant="title" {...textProps}>
        {formatDate(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.image,
    minHeight: sizes.control,
    padding: spacing.xs,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { textTransform: 'uppercase' },
});
