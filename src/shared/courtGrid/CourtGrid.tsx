import { useMemo, useState } from 'react';
import { Animated, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useContentPadding } from '@/shared/components/layout/screenContext';
import { useRefreshControl } from '@/shared/components/layout/useRefreshControl';

import { CourtColumn } from './CourtColumn';
import { CELL_GAP, getRangeFrame, ROW_HEIGHT, useColumnWidths } from './geometry';
import { CourtHeaders, TimeHeaders } from './headers';
import type { CourtRange, GridBlock, GridCourt, GridSlot } from './model';

type CourtGridProps<Block> = {
  courts: GridCourt[];
  slots: GridSlot[];
  blocks: Block[];
  selection?: CourtRange | null;
  /** A time to scroll to when the grid first appears. */
  initialTime?: string;
  /** Dims the grid and ignores presses, while it shows another date's data. */
  stale?: boolean;
  onCellPress: (cell: CourtRange) => void;
  onBlockPress: (block: Block) => void;
  onRefresh?: () => Promise<unknown>;
};

/**
 * Courts by slots under fixed headers, for the body of a `Screen` with `scroll={false}`. Only the
 * columns near the viewport are mounted. While the arrays and handlers keep their identity, a new
 * `selection` re-renders only the cells that enter or leave it.
 */
export function CourtGrid<Block extends GridBlock>(props: CourtGridProps<Block>) {
  const { courts, slots, blocks, selection, onCellPress, onBlockPress } = props;
  const { timeWidth, courtWidth, visibleCount } = useColumnWidths(courts.length);
  const { paddingBottom } = useContentPadding();
  const refreshControl = useRefreshControl(props.onRefresh);
  const scrollRef = useInitialScroll(props.initialTime, slots);
  const { scrollX, onScroll } = useScrollX();

  return (
    <View aria-busy={props.stale} style={[styles.grid, props.stale && styles.stale]}>
      <CourtHeaders
        {...{ courts, timeWidth, courtWidth, scrollX }}
        hasHiddenCourts={courts.length > visibleCount}
      />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.body, { paddingBottom }]}
      >
        <TimeHeaders slots={slots} width={timeWidth} />
        <Animated.FlatList
          horizontal
          data={courts}
          keyExtractor={(court) => court.id}
          renderItem={({ item: court }) => (
            <CourtColumn
              {...{ court, slots, blocks, onCellPress, onBlockPress }}
              selection={selection?.courtId === court.id ? selection : null}
              width={courtWidth}
            />
          )}
          getItemLayout={(_, index) => ({ index, length: courtWidth, offset: index * courtWidth })}
          initialNumToRender={visibleCount + 1}
          maxToRenderPerBatch={2}
          windowSize={3}
          snapToInterval={courtWidth}
          showsHorizontalScrollIndicator={false}
          onScroll={onScroll}
          scrollEventThrottle={1}
          contentContainerStyle={styles.columns}
        />
      </ScrollView>
    </View>
  );
}

function useScrollX() {
  const [scrollX] = useState(() => new Animated.Value(0));
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );
  return { scrollX, onScroll };
}

/** Returns a ref that scrolls `time` to the second visible row, once. */
function useInitialScroll(time: string | undefined, slots: GridSlot[]) {
  const [scrollRef] = useState(() => (scrollView: ScrollViewInstance | null) => {
    if (time === undefined) return;
    const { top } = getRangeFrame({ start: time, end: time }, slots);
    // The content has no height until the next frame.
    requestAnimationFrame(() => {
      scrollView?.scrollTo({ y: Math.max(0, top - ROW_HEIGHT), animated: false });
    });
  });
  return scrollRef;
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  stale: { opacity: 0.4, pointerEvents: 'none' },
  body: { flexDirection: 'row', paddingLeft: spacing.lg },
  columns: { paddingRight: spacing.lg - CELL_GAP },
});
