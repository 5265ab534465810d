import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/layout';
import { Touchable } from '@/shared/components';
import { formatTime } from '@/shared/helpers/clubTime';
import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { CELL_GAP, ROW_HEIGHT } from './geometry';
import { GridText } from './GridText';
import type { CourtRange, GridCourt, GridSlot } from './model';

type SlotCellProps = {
  court: GridCourt;
  slot: GridSlot;
  rowIndex: number;
  selected: boolean;
  onPress: (cell: CourtRange) => void;
};

export const SlotCell = memo(function SlotCell(props: SlotCellProps) {
  const { court, slot, rowIndex, selected, onPress } = props;
  const { colors } = useAppTheme();
  const backgroundColor = slot.disabled ? colors.transparent : colors.surface;

  return (
    <Touchable
      role="checkbox"
      aria-label={`${court.label}, ${formatTime(slot.start)}, ${slot.text}`}
      aria-checked={selected}
      disabled={slot.disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress({ courtId: court.id, start: slot.start, end: slot.end });
      }}
      style={[
        styles.cell,
        { top: rowIndex * ROW_HEIGHT, backgroundColor, borderColor: colors.outline },
      ]}
    >
      {!selected && (
        <GridText color={slot.disabled ? 'textDisabled' : 'primaryText'} adjustsFontSizeToFit>
          {slot.text}
        </GridText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: 0,
    right: CELL_GAP,
    height: ROW_HEIGHT - CELL_GAP,
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
