import { useCallback, useState } from 'react';

import { type CourtRange, overlapsCourtRange } from '@/shared/courtGrid/model';
import { updateSelection } from '@/shared/courtGrid/selection';

import type { AvailabilityGrid } from './availabilityGrid';

/** Undefined until the first press; the user's own hold is selected meanwhile. */
type Choice = CourtRange | null | undefined;

/** A choice lapses when it is on another date, has started, or has become the user's booking. */
function resolveChoice(choice: Choice, { slots, blocks, ownHold }: AvailabilityGrid) {
  const range = choice === undefined ? ownHold : choice;
  if (range === null || !slots.some(({ start }) => start === range.start)) {
    return { selection: null, lostRange: null };
  }
  const conflicts = blocks.filter((block) => overlapsCourtRange(block, range));
  const isLost = conflicts.some(({ bookingId }) => bookingId === undefined);
  return { selection: conflicts.length === 0 ? range : null, lostRange: isLost ? range : null };
}

/** `lostRange` is a selection that another player has taken since it was made. */
export function useSlotSelection(grid: AvailabilityGrid, maxSlotCount: number) {
  const [choice, setChoice] = useState<Choice>();

  const pressCell = useCallback(
    (cell: CourtRange) => {
      const limits = { blocks: grid.blocks, maxSlotCount };
      setChoice((current) => updateSelection(resolveChoice(current, grid).selection, cell, limits));
    },
    [grid, maxSlotCount],
  );

  return { ...resolveChoice(choice, grid), pressCell };
}
