import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { MS_PER_MINUTE } from '@/shared/helpers/clubTime';

import { SLOT_MINUTES, type TimeRange } from './model';

export const CELL_GAP = spacing.xs;
export const ROW_HEIGHT = sizes.touchTarget + CELL_GAP;

const SLOT_DURATION_MS = SLOT_MINUTES * MS_PER_MINUTE;
const TIME_COLUMN_WIDTH = 62;
const MIN_COLUMN_WIDTH = 72;

/** The vertical position of `range` in a column of `slots`, clipped to them. */
export function getRangeFrame(range: TimeRange, slots: TimeRange[]) {
  const origin = Date.parse(slots[0]?.start ?? range.start);
  const toOffset = (time: string) => {
    const rowIndex = (Date.parse(time) - origin) / SLOT_DURATION_MS;
    return Math.min(Math.max(rowIndex, 0), slots.length) * ROW_HEIGHT;
  };
  const top = toOffset(range.start);
  return { top, height: Math.max(0, toOffset(range.end) - top - CELL_GAP) };
}

/** Whole columns fill the screen's gutters, so the edge of the next one shows that more follow. */
export function useColumnWidths(courtCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE_LIMIT);
  const timeWidth = TIME_COLUMN_WIDTH * scale;
  const courtsWidth = width - insets.left - insets.right - 2 * spacing.lg - timeWidth + CELL_GAP;
  const fittingCount = Math.floor(courtsWidth / (MIN_COLUMN_WIDTH * scale));
  const visibleCount = Math.max(1, Math.min(courtCount, fittingCount));
  return { timeWidth, courtWidth: courtsWidth / visibleCount, visibleCount };
}
