import { useCallback, useState } from 'react';

import { type CourtRange, overlapsCourtRange } from '@/shared/courtGrid/model';
import { updateSelection } from '@/shared/courtGrid/selection';

import type { AvailabilityGrid } from './availabilityGrid';

/** Undefined until the first press; the user's own hold is selected meanwhile. */
type SelectionState = CourtRange | null | undefined;

/** A selection is void when it is on another date, has started, or is now the user's booking. */
function resolveSelection(
  selectionState: SelectionState,
  { slots, blocks, ownHold }: AvailabilityGrid,
) {
  const range = selectionState === undefined ? ownHold : selectionState;
  if (range === null || !slots.some(({ start }) => start === range.start)) {
    return { selection: null, conflictingRange: null };
  }
  const conflicts = blocks.filter((block) => overlapsCourtRange(block, range));
  const isTaken = conflicts.some(({ bookingId }) => bookingId === undefined);
  return {
    selection: conflicts.length === 0 ? range : null,
    conflictingRange: isTaken ? range : null,
  };
}

/** `conflictingRange` is a selection that another player has taken since it was made. */
export function useSlotSelection(grid: AvailabilityGrid, maxSlotCount: number) {
  const [selectionState, setSelectionState] = useState<SelectionState>();
  const { slots, blocks } = grid;
  // Null after the first press, so that a new hold does not change `handleCellPress` in every cell.
  const ownHold = selectionState === undefined ? grid.ownHold : null;

  const handleCellPress = useCallback(
    (cell: CourtRange) =>
      setSelectionState((current) => {
        const { selection } = resolveSelection(current, { slots, blocks, ownHold });
        return updateSelection(selection, cell, { blocks, maxSlotCount });
      }),
    [slots, blocks, ownHold, maxSlotCount],
  );

  return { ...resolveSelection(selectionState, grid), handleCellPress };
}
