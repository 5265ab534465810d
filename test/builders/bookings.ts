import type {
  Booking,
  BookingReceipt,
  ClubAvailability,
  CourtAvailability,
  CourtOffer,
  SlotAlert,
} from '@/api/generated/api.schemas';
import { fromMinuteOfDay } from '@/shared/helpers/clubTime';

/** A time of day on Thursday 2027-06-03 in Chicago. */
export function toClubTime(time: string): string {
  return `2027-06-03T${time}:00-05:00`;
}

export function buildCourts(courtCount: number, takenSlots: number[] = []): CourtAvailability[] {
  return Array.from({ length: courtCount }, (_, index) => ({
    id: `court-${index + 1}`,
    label: `Court ${index + 1}`,
    indoor: true,
    takenSlots: index === 0 ? takenSlots : [],
  }));
}

/** Two free courts and eight slots from 9:00 AM, at $10 and from 10:00 AM at $14. */
export function buildAvailability(overrides: Partial<ClubAvailability> = {}): ClubAvailability {
  const getSlotStart = (index: number) => toClubTime(fromMinuteOfDay(9 * 60 + index * 30));
  return {
    clubName: 'Riverside Pickleball',
    currency: 'USD',
    date: '2027-06-03',
    firstDate: '2027-06-03',
    lastDate: '2027-06-06',
    maxSlotsPerBooking: 4,
    slots: Array.from({ length: 8 }, (_, index) => ({
      start: getSlotStart(index),
      end: getSlotStart(index + 1),
      price: index < 2 ? 1000 : 1400,
      past: false,
    })),
    courts: buildCourts(2),
    ...overrides,
  };
}

export function buildBookingReceipt(overrides: Partial<BookingReceipt> = {}): BookingReceipt {
  return {
    id: 'receipt-1',
    total: 2800,
    status: 'paid',
    settlement: 'collected',
    settlementMode: 'immediate',
    redeemedPoints: 0,
    earnedPoints: 28,
    ...overrides,
  };
}

/** A confirmed, upcoming booking of Court 1 from 10:00 to 11:00 AM. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    clubId: 'club-1',
    clubName: 'Riverside Pickleball',
    clubAddress: '100 River Road, Austin',
    clubLat: 30.26,
    clubLng: -97.74,
    courtId: 'court-1',
    courtLabel: 'Court 1',
    indoor: true,
    start: toClubTime('10:00'),
    end: toClubTime('11:00'),
    status: 'confirmed',
    price: 2800,
    currency: 'USD',
    expiresAt: null,
    cancelDeadline: '2027-06-02T10:00:00-05:00',
    upcoming: true,
    canCancel: true,
    receipt: buildBookingReceipt(),
    rebooking: { start: '2027-06-10T10:00:00-05:00', end: '2027-06-10T11:00:00-05:00' },
    ...overrides,
  };
}

export function buildHold(overrides: Partial<Booking> = {}): Booking {
  const expiresAt = new Date(Date.now() + 10 * 60_000).toISOString();
  return buildBooking({ id: 'hold-1', status: 'pending', receipt: null, expiresAt, ...overrides });
}

export function buildOffer(overrides: Partial<CourtOffer> = {}): CourtOffer {
  return {
    clubId: 'club-1',
    courtId: 'court-2',
    courtLabel: 'Court 2',
    indoor: true,
    start: toClubTime('11:00'),
    end: toClubTime('12:00'),
    price: 2800,
    currency: 'USD',
    freeCourtCount: 1,
    ...overrides,
  };
}

export function buildSlotAlert(): SlotAlert {
  const { clubId, clubName, start, end } = buildBooking();
  return { id: 'alert-1', clubId, clubName, courtId: null, courtLabel: null, start, end };
}

/** The navigation action that follows a successful request for `buildHold()`. */
export const OPEN_HOLD_CHECKOUT = {
  type: 'NAVIGATE',
  name: 'Checkout',
  params: { targetType: 'booking', targetId: 'hold-1' },
};
