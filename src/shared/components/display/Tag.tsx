import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';

export type TagProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a leading dot, for a live state. */
  dot?: boolean;
  uppercase?: boolean;
};

export function Tag({ label, tone = 'primary', icon, dot, uppercase }: TagProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = toneColors[tone];
  const borderColor = colors[tone === 'outline' ? 'outline' : background];

  // The outer row keeps the tag at its content width in a column and centred in a row.
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[background], borderColor }]}>
        {dot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text
          variant={uppercase ? 'overline' : 'label'}
          color={foreground}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
