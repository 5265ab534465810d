import type { Club, ClubToday, MemberDetail, ScheduleImpact } from '@/api/generated/api.schemas';

import { mockApi, type RecordedRequest, replyWithError } from '../mockApi';
import { buildClub } from './clubs';

/** Serves "club-1" as its staff see it. */
export function mockStaffClub(overrides: Partial<Club> = {}): Club {
  const club = buildClub({ role: 'staff', ...overrides });
  mockApi.get(`/clubs/${club.id}`, club);
  return club;
}

export function buildClubToday(overrides: Partial<ClubToday> = {}): ClubToday {
  return {
    date: '2027-06-01',
    courtUsePercent: 78,
    bookingCount: 31,
    dueAmount: 18400,
    owedAmount: 0,
    currency: 'USD',
    liveSessions: [],
    ...overrides,
  };
}

export function buildMember(overrides: Partial<MemberDetail> = {}): MemberDetail {
  return {
    userId: 'user-2',
    displayName: 'Dana Cho',
    email: 'dana@example.com',
    skill: 3,
    role: 'member',
    suspended: false,
    active: true,
    joinedAt: '2027-01-10T09:00:00-06:00',
    rewardBalance: 120,
    coach: null,
    bookingCount: 7,
    noShowCount: 1,
    paidAmount: 14000,
    dueAmount: 0,
    owedAmount: 0,
    ...overrides,
  };
}

const SCHEDULE_IMPACT: ScheduleImpact = {
  affectedCount: 1,
  refundTotal: 2000,
  currency: 'USD',
  items: [
    {
      kind: 'booking',
      id: 'booking-1',
      title: 'Dana Cho',
      isGuest: false,
      start: '2027-06-03T20:00:00-05:00',
      end: '2027-06-03T21:00:00-05:00',
      courtIds: ['court-2'],
      courtLabels: ['Court 2'],
      cancelled: true,
      playerCount: 1,
      refundAmount: 2000,
    },
  ],
};

/** Replies to a change that affects Dana Cho's $20.00 booking: a preview, until it is confirmed. */
export function requireConfirmation(request: RecordedRequest) {
  const { confirmed } = request.body as { confirmed: boolean };
  const replyWithPreview = replyWithError(409, 'confirmation_required', {
    details: SCHEDULE_IMPACT,
  });
  return confirmed ? undefined : replyWithPreview(request);
}
