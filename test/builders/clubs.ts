import type { Club, ClubSummary, Features } from '@/api/generated/api.schemas';
import { WEEKDAYS } from '@/shared/helpers/dates';

export const ALL_FEATURES: Features = {
  booking: true,
  openPlay: true,
  coaching: true,
  rewards: true,
  queue: true,
};

export function buildClubSummary(overrides: Partial<ClubSummary> = {}): ClubSummary {
  return {
    id: 'club-1',
    name: 'Riverside Pickleball',
    city: 'Austin',
    distanceMeters: null,
    photoUrl: null,
    courtCount: 2,
    currency: 'USD',
    lowestHourlyPrice: 2000,
    features: ALL_FEATURES,
    rewardBalance: 0,
    role: null,
    ...overrides,
  };
}

export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    ...buildClubSummary(),
    address: '100 River Road',
    lat: 30.26,
    lng: -97.74,
    timezone: 'America/Chicago',
    now: '2027-06-01T07:00:00-05:00',
    today: '2027-06-01',
    isOpen: true,
    opensAt: null,
    closesAt: '2027-06-01T22:00:00-05:00',
    courts: [
      { id: 'court-1', label: 'Court 1', indoor: true, active: true },
      { id: 'court-2', label: 'Court 2', indoor: false, active: true },
    ],
    inactiveCourts: [],
    openingHours: WEEKDAYS.map((weekday) => ({ weekday, opens: '06:00', closes: '22:00' })),
    slotPrice: 1000,
    priceRules: [],
    cancelHours: 24,
    bookingWindowDays: 14,
    maxActiveBookings: 4,
    rewardRule: { pointsPerUnit: 1, redeemRate: 20 },
    rewardValue: 0,
    suspended: false,
    canChangeRegion: false,
    weekSessionCount: 9,
    coachCount: 3,
    lowestCoachRate: 5500,
    ...overrides,
  };
}
