import type { Booking, ClubAvailability, CourtAvailability } from '@/api/generated/api.schemas';
import {
  type CourtRange,
  type GridBlock,
  type GridSlot,
  overlapsCourtRange,
} from '@/shared/courtGrid/model';
import { formatPrice } from '@/shared/helpers/money';

type PricedSlot = GridSlot & { price: number };

/** `bookingId` is set on the user's own booking. */
export type TakenBlock = GridBlock & { bookingId?: string };

export type AvailabilityGrid = {
  slots: PricedSlot[];
  blocks: TakenBlock[];
  /** The user's pending booking. Its slots count as free, because a new hold replaces it. */
  ownHold: CourtRange | null;
};

/** Builds the player's grid: slots that have started are left out, and taken runs are merged. */
export function createAvailabilityGrid(
  availability: ClubAvailability,
  ownBookings: Booking[],
): AvailabilityGrid {
  const { courts, currency } = availability;
  const slots = availability.slots
    .filter(({ past }) => !past)
    .map(({ start, end, price }) => ({ start, end, price, text: formatPrice(price, currency) }));
  const ownHold = ownBookings.find(
    ({ status, courtId, start }) =>
      status === 'pending' &&
      courts.some(({ id }) => id === courtId) &&
      slots.some((slot) => slot.start === start),
  );
  const blocks = courts.flatMap((court) => listCourtBlocks(availability, court, ownBookings));
  return { slots, blocks, ownHold: ownHold ?? null };
}

function listCourtBlocks(
  { slots }: ClubAvailability,
  court: CourtAvailability,
  ownBookings: Booking[],
): TakenBlock[] {
  const blocks: TakenBlock[] = [];
  for (const slot of court.takenSlots.map((index) => slots[index])) {
    if (slot === undefined || slot.past) continue;
    const cell = { courtId: court.id, start: slot.start, end: slot.end };
    const ownBooking = ownBookings.find((booking) => overlapsCourtRange(booking, cell));
    if (ownBooking?.status === 'pending') continue;

    const previous = blocks.at(-1);
    if (previous?.end === cell.start && previous.bookingId === ownBooking?.id) {
      previous.end = cell.end;
    } else if (ownBooking) {
      blocks.push({ ...cell, title: 'Yours', tone: 'success', bookingId: ownBooking.id });
    } else {
      blocks.push({ ...cell, title: 'Taken' });
    }
  }
  return blocks;
}
