import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { radius, spacing } from '@/constants/layout';
import { Touchable } from '@/shared/components';
import { toneColors } from '@/shared/components/display/tones';
import { formatTimeRange, formatTimeWithoutPeriod } from '@/shared/helpers/clubTime';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { CELL_GAP, getRangeFrame, ROW_HEIGHT } from './geometry';
import { GridText } from './GridText';
import type { GridBlock, GridCourt, GridSlot, TimeRange } from './model';

const STRIPE_WIDTH = 6;

type OccupiedBlockProps<Block> = {
  court: GridCourt;
  slots: GridSlot[];
  block: Block;
  onPress: (block: Block) => void;
};

function OccupiedBlockView<Block extends GridBlock>(props: OccupiedBlockProps<Block>) {
  const { court, slots, block, onPress } = props;
  const { colors } = useAppTheme();
  const { background, foreground } = toneColors[block.tone ?? 'neutral'];
  const frame = getRangeFrame(block, slots);
  const labelParts = [court.label, formatTimeRange(block.start, block.end), block.title];

  return (
    <Touchable
      aria-label={[...labelParts, block.subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress(block)}
      style={[styles.block, frame, { backgroundColor: colors[background] }]}
    >
      {!block.tone && <Hatching color={colors.outline} />}
      <GridText color={foreground} numberOfLines={frame.height > ROW_HEIGHT ? 2 : 1}>
        {block.title}
      </GridText>
      {block.subtitle ? (
        <GridText variant="footnote" color={foreground} adjustsFontSizeToFit>
          {block.subtitle}
        </GridText>
      ) : null}
    </Touchable>
  );
}

// memo() erases the type parameter.
export const OccupiedBlock = memo(OccupiedBlockView) as typeof OccupiedBlockView;

function Hatching({ color }: { color: string }) {
  const patternId = useId();
  return (
    <View aria-hidden style={styles.hatching}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={2 * STRIPE_WIDTH}
            height={2 * STRIPE_WIDTH}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={STRIPE_WIDTH} height={2 * STRIPE_WIDTH} fill={color} opacity={0.6} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** Covers the selected cells, which still receive the presses. */
export function SelectionBlock({ range, slots }: { range: TimeRange; slots: GridSlot[] }) {
  const { colors } = useAppTheme();
  const frame = getRangeFrame(range, slots);
  return (
    <View
      aria-hidden
      style={[styles.block, styles.selection, frame, { backgroundColor: colors.primary }]}
    >
      <GridText variant="captionStrong" color="onPrimary">
        {formatTimeWithoutPeriod(range.start)}
      </GridText>
      <GridText color="onPrimary">to {formatTimeWithoutPeriod(range.end)}</GridText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 0,
    right: CELL_GAP,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  selection: { pointerEvents: 'none' },
  hatching: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
