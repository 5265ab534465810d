import type { Booking, Club } from '@/api/generated/api.schemas';
import { createBooking } from '@/api/generated/bookings';
import { createCheckout } from '@/api/generated/checkout';

import type { TestUser } from './users';

/** Thursday, 10:00–11:00 AM in Chicago: two days after `START_TIME`, so it can be cancelled. */
export const BOOKING_PERIOD = {
  start: '2027-06-03T10:00:00-05:00',
  end: '2027-06-03T11:00:00-05:00',
};

/** Wednesday, 1:00–2:00 PM in Chicago: 30 hours after `START_TIME`. */
export const NEXT_DAY_PERIOD = {
  start: '2027-06-02T13:00:00-05:00',
  end: '2027-06-02T14:00:00-05:00',
};

/** A request for the club's first court. An hour costs $20.00 at the test club. */
export function buildCourtRequest({ courts }: Club, period = BOOKING_PERIOD) {
  return { courtId: courts[0]?.id ?? '', ...period };
}

export function holdCourt(player: TestUser, club: Club, period = BOOKING_PERIOD): Promise<Booking> {
  return createBooking(buildCourtRequest(club, period), player.auth);
}

/** Holds the club's first court and pays for it. */
export async function bookCourt(player: TestUser, club: Club, period = BOOKING_PERIOD) {
  const { id } = await holdCourt(player, club, period);
  const receipt = await createCheckout({ targetType: 'booking', targetId: id }, player.auth);
  return { id, receipt };
}
