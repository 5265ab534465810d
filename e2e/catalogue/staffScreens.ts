import type { ScreenEntries } from './types';

const user = 'staff';

const deskBookingQuery = new URLSearchParams({
  date: '2027-06-10',
  start: '2027-06-10T13:00:00-05:00',
  end: '2027-06-10T14:00:00-05:00',
});

export const staffScreens = {
  Console: { user, path: '/console' },
  ConsoleSchedule: {
    user,
    path: '/console/:clubId/schedule',
    variants: {
      reservation: { path: '/console/:clubId/schedule?date=2027-06-02', steps: [/, Paid$/] },
    },
  },
  DeskBooking: {
    user,
    path: `/console/:clubId/schedule/book?courtId=:courtId&${deskBookingQuery}`,
  },
  Closures: { user, path: '/console/:clubId/closures' },
  CreateClosure: { user, path: '/console/:clubId/closures/new' },
  ConsoleSessions: { user, path: '/console/:clubId/sessions' },
  CreateSession: { user, path: '/console/:clubId/sessions/new' },
  EditSession: { user, path: '/sessions/:sessionId/edit' },
  RunQueue: {
    user,
    path: '/queue/:liveSessionId/run',
    variants: {
      checkIn: { steps: [/^Check in \(/] },
      walkIn: { steps: [/Add walk-in/] },
      entryMenu: { steps: [/^Options for (?!Court)/] },
    },
  },
  QueueBoard: { user, path: '/queue/:liveSessionId/board' },
  ConsoleSetup: { user, path: '/console/:clubId/setup' },
  ConsoleClubDetails: { user, path: '/console/:clubId/details' },
  ConsoleCourts: {
    user,
    path: '/console/:clubId/courts',
    variants: { add: { steps: [/Add a court/] }, reorder: { steps: ['Reorder courts'] } },
  },
  ConsoleHours: { user, path: '/console/:clubId/hours' },
  ConsolePrices: { user, path: '/console/:clubId/prices' },
  ConsoleLimits: { user, path: '/console/:clubId/limits' },
  ConsoleFeatures: { user, path: '/console/:clubId/features' },
  ConsolePeople: { user, path: '/console/:clubId/people' },
  ConsoleMember: {
    user,
    path: '/console/:clubId/people/:playerId',
    variants: { adjustPoints: { steps: ['Adjust'] } },
  },
  ConsoleMemberHistory: { user, path: '/console/:clubId/people/:playerId/history' },
  ConsoleMemberPoints: { user, path: '/console/:clubId/people/:playerId/points' },
  ConsolePayments: {
    user,
    path: '/console/:clubId/payments',
    variants: { settle: { steps: [/^\D+ .*\$\d+\.\d\d/] }, activity: { steps: ['Activity'] } },
  },
  ConsoleReports: { user, path: '/console/:clubId/reports' },
} satisfies ScreenEntries;
