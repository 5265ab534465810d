import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { type Tone, toneColors } from './tones';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }) {
  const { colors } = useAppTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
