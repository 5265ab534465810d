import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { type CourtPalette, courtPalettes } from '@/constants/colors';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

type CourtArtProps = {
  palette?: CourtPalette;
  /** In drawing units; the court is 88 by 40. Thumbnails need thicker lines. */
  lineWidth?: number;
  /** Sets the size and corner radius. The drawing is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
};

/** A regulation court seen from above, at two drawing units per foot. */
export function CourtArt({ palette = courtPalettes[0], lineWidth = 0.8, style }: CourtArtProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.surround }, style]}>
      <Svg width="100%" height="100%" viewBox="-50 -30 100 60" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-16)">
          <Rect x={-44} y={-20} width={88} height={40} fill={palette.court} />
          <Rect x={-14} y={-20} width={28} height={40} fill={palette.kitchen} />
          <Path
            d="M-44 -20H44V20H-44ZM-14 -20V20M14 -20V20M-44 0H-14M14 0H44"
            fill="none"
            stroke={colors.onCourt}
            strokeWidth={lineWidth}
          />
          <Path d="M0 -23V23" stroke={colors.onCourt} strokeWidth={lineWidth * 1.8} />
          <Circle cx={22} cy={-8} r={3.4} fill={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
