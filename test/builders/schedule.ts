import type { Reservation, Schedule } from '@/api/generated/api.schemas';

import { buildClub } from './clubs';

export const SCHEDULE_DATE = '2099-06-03';

const toClubTime = (time: string) => `${SCHEDULE_DATE}T${time}:00-05:00`;

export function buildReservation(overrides: Partial<Reservation> = {}): Reservation {
  return {
    kind: 'booking',
    id: 'booking-1',
    courtId: 'court-1',
    courtLabel: 'Court 1',
    start: toClubTime('10:00'),
    end: toClubTime('11:00'),
    title: 'Dana Cho',
    userId: 'user-2',
    coachName: null,
    held: false,
    repeats: false,
    noShow: false,
    payment: { id: 'payment-1', amount: 2000, settlement: 'due' },
    ...overrides,
  };
}

/** Two slots, from 10:00 to 11:00, on the courts of `buildClub`. */
export function buildSchedule(reservations: Reservation[] = []): Schedule {
  return {
    date: SCHEDULE_DATE,
    today: SCHEDULE_DATE,
    currency: 'USD',
    courts: buildClub().courts,
    maxSlotsPerBooking: 4,
    slots: [
      {
        start: toClubTime('10:00'),
        end: toClubTime('10:30'),
        price: 1000,
        ended: false,
        closed: false,
      },
      {
        start: toClubTime('10:30'),
        end: toClubTime('11:00'),
        price: 1400,
        ended: false,
        closed: false,
      },
    ],
    reservations,
  };
}
