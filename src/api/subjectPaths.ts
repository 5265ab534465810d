import type { NotificationSubject } from './generated/api.schemas';

/** Returns the deep link path of the screen that a notification or a reminder is about. */
export function getSubjectPath(subject: NotificationSubject): string {
  switch (subject.type) {
    case 'booking':
      return `bookings/${subject.id}`;
    case 'receipt':
      return `receipts/${subject.id}`;
    case 'session':
      return `sessions/${subject.id}`;
    case 'queue':
      return `queue/${subject.id}`;
    case 'coachRequest':
      return `coach-requests/${subject.id}`;
    case 'crew':
      return `crews/${subject.id}`;
    case 'club':
      return `clubs/${subject.id}`;
    case 'availability':
      return `clubs/${subject.id}/courts?date=${subject.date}`;
  }
}
