import type { Booking, Club } from '@/api/generated/api.schemas';
import { createBooking } from '@/api/generated/bookings';
import { createCheckout } from '@/api/generated/checkout';

import type { TestUser } from './users';

/** Thursday, 10:00–11:00 AM in Chicago: two days after `START_TIME`, so it can be cancelled. */
export const BOOKING_PERIOD = {
  start: '2027-06-03T10:00:00-05:00',
  end: '2027-06-03T11:00:00-05:00',
};

/** Holds the club's first court. */
export function holdCourt(player: TestUser, club: Club, period = BOOKING_PERIOD): Promise<Booking> {
  return createBooking({ courtId: club.courts[0]?.id ?? '', ...period }, player.auth);
}

/** Holds the club's first court and pays for it. */
export async function bookCourt(player: TestUser, club: Club, period = BOOKING_PERIOD) {
  const { id } = await holdCourt(player, club, period);
  const receipt = await createCheckout({ targetType: 'booking', targetId: id }, player.auth);
  return { id, receipt };
}
