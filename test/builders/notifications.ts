import type { Notification, UpcomingItem } from '@/api/generated/api.schemas';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'booking',
    title: 'Booking confirmed',
    body: 'Court 2 at Riverside Pickleball.',
    subject: { type: 'booking', id: 'booking-1' },
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildUpcomingItem(overrides: Partial<UpcomingItem> = {}): UpcomingItem {
  return {
    type: 'booking',
    id: 'booking-1',
    title: 'Court 2',
    clubId: 'club-1',
    clubName: 'Riverside Pickleball',
    start: '2099-06-04T17:30:00-05:00',
    end: '2099-06-04T19:00:00-05:00',
    ...overrides,
  };
}
