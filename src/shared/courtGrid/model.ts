import type { Tone } from '@/shared/components';

export const SLOT_MINUTES = 30;

/** RFC 3339 club times; `end` is excluded. */
export type TimeRange = { start: string; end: string };

export type CourtRange = TimeRange & { courtId: string };

export type GridCourt = { id: string; label: string; indoor: boolean };

/** One 30-minute row. */
export type GridSlot = TimeRange & {
  /** The text of the row's free cells, such as the price. */
  text: string;
  disabled?: boolean;
};

/** A period in which a court is not free. It need not be aligned to the slots. */
export type GridBlock = CourtRange & {
  title: string;
  subtitle?: string;
  /** A block with no tone is hatched. */
  tone?: Tone;
};

export function overlapsRange(left: TimeRange, right: TimeRange): boolean {
  return (
    Date.parse(left.start) < Date.parse(right.end) && Date.parse(right.start) < Date.parse(left.end)
  );
}

export function overlapsCourtRange(left: CourtRange, right: CourtRange): boolean {
  return left.courtId === right.courtId && overlapsRange(left, right);
}

export function sumSlotPrices(slots: (TimeRange & { price: number })[], range: TimeRange): number {
  return slots
    .filter((slot) => overlapsRange(slot, range))
    .reduce((sum, slot) => sum + slot.price, 0);
}

export function describeCourtSetting({ indoor }: { indoor: boolean }): string {
  return indoor ? 'Indoor' : 'Outdoor';
}
