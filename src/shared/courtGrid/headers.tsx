import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { formatTime, formatTimeWithoutPeriod, toMinuteOfDay } from '@/shared/helpers/clubTime';
import { formatCount } from '@/shared/helpers/text';

import { CELL_GAP, ROW_HEIGHT } from './geometry';
import { GridText } from './GridText';
import { describeCourtSetting, type GridCourt, type GridSlot } from './model';

type CourtHeadersProps = {
  courts: GridCourt[];
  timeWidth: number;
  courtWidth: number;
  /** Shows the number of courts, as a cue to scroll sideways. */
  hasHiddenCourts: boolean;
  /** The horizontal scroll offset of the columns. */
  scrollX: Animated.Value;
};

export const CourtHeaders = memo(function CourtHeaders(props: CourtHeadersProps) {
  const { courts, timeWidth, courtWidth, hasHiddenCourts, scrollX } = props;
  const transform = [{ translateX: Animated.multiply(scrollX, -1) }];
  return (
    <View style={styles.header}>
      <GridText color="textSecondary" align="left" style={{ width: timeWidth }}>
        {hasHiddenCourts && formatCount(courts.length, 'court')}
      </GridText>
      <View style={styles.courtViewport}>
        <Animated.View style={[styles.courtRow, { width: courts.length * courtWidth, transform }]}>
          {courts.map((court) => (
            <View key={court.id} style={[styles.court, { width: courtWidth }]}>
              <GridText variant="captionStrong" numberOfLines={2}>
                {court.label}
              </GridText>
              <GridText variant="caption" color="textSecondary">
                {describeCourtSetting(court)}
              </GridText>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
});

type TimeHeadersProps = { slots: GridSlot[]; width: number };

export const TimeHeaders = memo(function TimeHeaders({ slots, width }: TimeHeadersProps) {
  return (
    <View aria-hidden style={{ width }}>
      {slots.map(({ start }, index) => {
        const hasPeriod = index === 0 || toMinuteOfDay(start) % 60 < 30;
        return (
          <View key={start} style={styles.time}>
            <GridText variant="footnote" color="textSecondary" align="left" numberOfLines={2}>
              {hasPeriod ? formatTime(start) : formatTimeWithoutPeriod(start)}
            </GridText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  courtViewport: { flex: 1, overflow: 'hidden', paddingVertical: spacing.sm },
  courtRow: { flexDirection: 'row', alignItems: 'flex-end' },
  court: { paddingRight: CELL_GAP },
  time: {
    height: ROW_HEIGHT,
    paddingBottom: CELL_GAP,
    paddingRight: spacing.xxs,
    justifyContent: 'center',
  },
});
