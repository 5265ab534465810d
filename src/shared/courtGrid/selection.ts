import { countMinutesBetween } from '@/shared/helpers/duration';

import { type CourtRange, overlapsCourtRange, SLOT_MINUTES } from './model';

type SelectionLimits = { blocks: CourtRange[]; maxSlotCount: number };

export function countSlots({ start, end }: CourtRange): number {
  return countMinutesBetween(start, end) / SLOT_MINUTES;
}

/**
 * Returns the selection after a press on the free `cell`. A press outside the selection extends
 * it if the limits allow, and otherwise starts a new one. A press inside shortens it.
 */
export function updateSelection(
  selection: CourtRange | null,
  cell: CourtRange,
  { blocks, maxSlotCount }: SelectionLimits,
): CourtRange | null {
  if (selection?.courtId !== cell.courtId) return cell;
  if (overlapsCourtRange(selection, cell)) return shortenSelection(selection, cell);

  const isBefore = Date.parse(cell.start) < Date.parse(selection.start);
  const extended = isBefore ? { ...selection, start: cell.start } : { ...selection, end: cell.end };
  if (blocks.some((block) => overlapsCourtRange(block, extended))) return cell;
  if (countSlots(extended) <= maxSlotCount) return extended;
  // A press on the adjacent cell at `maxSlotCount` keeps the selection.
  const isAdjacent = countSlots(extended) === countSlots(selection) + 1;
  return isAdjacent ? selection : cell;
}

function shortenSelection(selection: CourtRange, cell: CourtRange): CourtRange | null {
  if (countSlots(selection) === 1) return null;
  if (cell.start === selection.start) return { ...selection, start: cell.end };
  return { ...selection, end: cell.end === selection.end ? cell.start : cell.end };
}
