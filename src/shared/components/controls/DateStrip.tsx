import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/constants/layout';
import { formatLongDate } from '@/shared/helpers/dates';
import { playSelectionHaptic } from '@/shared/helpers/haptics';

import { DateTile } from '../display/DateTile';
import { Touchable } from './Touchable';

const TILE_WIDTH = 50;
const LEADING_TILE_COUNT = 3;

type DateStripProps = { dates: string[]; value: string | null; onChange: (date: string) => void };

/** A row of days that spans the screen's gutters and keeps the selected day in view. */
export function DateStrip({ dates, value, onChange }: DateStripProps) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = value === null ? 0 : dates.indexOf(value);

  useEffect(() => {
    const x = Math.max(0, selectedIndex - LEADING_TILE_COUNT) * (TILE_WIDTH + spacing.sm);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, isMotionReduced]);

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
