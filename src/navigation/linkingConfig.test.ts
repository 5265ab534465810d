import { getStateFromPath } from '@react-navigation/native';

import type { NotificationSubject } from '@/api/generated/api.schemas';
import { getSubjectPath } from '@/api/subjectPaths';

import { linkingConfig } from './linkingConfig';

const id = 'subject-1';

test.each<[NotificationSubject, string, object]>([
  [{ type: 'booking', id }, 'BookingDetail', { bookingId: id }],
  [{ type: 'receipt', id }, 'ReceiptDetail', { receiptId: id }],
  [{ type: 'session', id }, 'SessionDetail', { sessionId: id }],
  [{ type: 'queue', id }, 'LiveQueue', { sessionId: id }],
  [{ type: 'coachRequest', id }, 'CoachRequestDetail', { requestId: id }],
  [{ type: 'crew', id }, 'CrewRoom', { crewId: id }],
  [{ type: 'club', id }, 'ClubDetail', { clubId: id }],
  [
    { type: 'availability', id, date: '2027-06-04' },
    'CourtAvailability',
    { clubId: id, date: '2027-06-04' },
  ],
])('the subject %j opens %s above the tabs', (subject, name, params) => {
  const state = getStateFromPath(getSubjectPath(subject), linkingConfig);

  expect(state?.routes).toMatchObject([{ name: 'Tabs' }, { name, params }]);
});

test('a link loses a date that is not valid', () => {
  const state = getStateFromPath('console/club-1/schedule?date=2027-06', linkingConfig);

  expect(state?.routes.at(-1)?.params).toEqual({ clubId: 'club-1' });
});
