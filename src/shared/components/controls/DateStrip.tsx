import { useEffect, useRef } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/constants/layout';
import { formatLongDate } from '@/shared/helpers/dates';
import { playSelectionHaptic } from '@/shared/helpers/haptics';

import { DateTile } from '../display/DateTile';
import { Touchable } from './Touchable';

const TILE_WIDTH = 50;

type DateStripProps = { dates: string[]; value: string | null; onChange: (date: string) => void };

/** A row of days that spans the screen's gutters and keeps the selected day in view. */
export function DateStrip({ dates, value, onChange }: DateStripProps) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = value === null ? 0 : dates.indexOf(value);

  useEffect(() => {
    const tileCenter = spacing.lg + selectedIndex * (TILE_WIDTH + spacing.sm) + TILE_WIDTH / 2;
    const x = Math.max(0, tileCenter - width / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label="Day" style={styles.row}>
        {dates.map((date) => (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDate(date)}
            aria-checked={date === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(date);
            }}
            style={styles.tile}
          >
            <DateTile
              date={date}
              background={date === value ? 'primary' : 'surface'}
              foreground={date === value ? 'onPrimary' : 'text'}
            />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: TILE_WIDTH },
});
