import { memo } from 'react';
import { View } from 'react-native';

import { OccupiedBlock, SelectionBlock } from './blocks';
import { ROW_HEIGHT } from './geometry';
import {
  type CourtRange,
  type GridBlock,
  type GridCourt,
  type GridSlot,
  overlapsRange,
} from './model';
import { SlotCell } from './SlotCell';

type CourtColumnProps<Block> = {
  court: GridCourt;
  slots: GridSlot[];
  /** The blocks of every court. */
  blocks: Block[];
  /** Null unless the selection is on this court. */
  selection: CourtRange | null;
  width: number;
  onCellPress: (cell: CourtRange) => void;
  onBlockPress: (block: Block) => void;
};

function CourtColumnView<Block extends GridBlock>(props: CourtColumnProps<Block>) {
  const { court, slots, selection, width, onCellPress, onBlockPress } = props;
  const blocks = props.blocks.filter(({ courtId }) => courtId === court.id);

  // A block is drawn at its first row, which keeps the screen reader's order chronological.
  const renderRow = (slot: GridSlot, rowIndex: number) => {
    const rowBlocks = blocks.filter((block) => overlapsRange(block, slot));
    if (rowBlocks.length === 0) {
      const selected = selection !== null && overlapsRange(selection, slot);
      const cell = { court, slot, rowIndex, selected };
      return <SlotCell key={slot.start} {...cell} onPress={onCellPress} />;
    }
    return rowBlocks
      .filter((block) => rowIndex === 0 || Date.parse(block.start) >= Date.parse(slot.start))
      .map((block) => (
        <OccupiedBlock
          key={`${block.start} ${block.end} ${block.title}`}
          court={court}
          slots={slots}
          block={block}
          onPress={onBlockPress}
        />
      ));
  };

  return (
    <View
      role="group"
      aria-label={court.label}
      style={{ width, height: slots.length * ROW_HEIGHT }}
    >
      {slots.flatMap(renderRow)}
      {selection && <SelectionBlock range={selection} slots={slots} />}
    </View>
  );
}

// memo() erases the type parameter.
export const CourtColumn = memo(CourtColumnView) as typeof CourtColumnView;
