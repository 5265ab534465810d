import type { ScreenEntries } from './types';

const user = 'player';

export const playerScreens = {
  Home: {
    user,
    path: '/',
    variants: { newPlayer: { user: 'newPlayer' }, coach: { user: 'coach' } },
  },
  FindClubs: { user, path: '/clubs' },
  ClubDetail: {
    user,
    path: '/clubs/:clubId',
    variants: { visitor: { path: '/clubs/:largestClubId' } },
  },
  CreateClub: { user, path: '/create-club' },
  CourtAvailability: {
    user,
    path: '/clubs/:clubId/courts?date=2027-06-03&time=17:00',
    variants: {
      taken: { path: '/clubs/:clubId/courts', steps: [/Taken$/] },
      datePicker: { steps: ['Pick a date'] },
      largestClub: { path: '/clubs/:largestClubId/courts' },
      smallestClub: { path: '/clubs/:smallestClubId/courts' },
    },
  },
  BookingDetail: {
    user,
    path: '/bookings/:bookingId',
    variants: { cancel: { steps: [/^Cancel/] } },
  },
  Checkout: {
    user,
    path: '/checkout/booking/:holdId',
    variants: {
      rewards: { steps: ['Continue'] },
      payment: { steps: ['Continue', 'Continue'] },
      done: { path: '/checkout/booking/:bookingId' },
    },
  },
  ReceiptDetail: { user, path: '/receipts/:receiptId' },
  RewardHistory: { user, path: '/clubs/:clubId/rewards' },
  Play: {
    user,
    path: '/play',
    variants: {
      courts: { path: '/play?view=courts' },
      timePicker: { path: '/play?view=courts', steps: [/^Start time/] },
    },
  },
  SessionList: { user, path: '/clubs/:clubId/sessions' },
  SessionDetail: {
    user,
    path: '/sessions/:sessionId',
    variants: {
      players: { steps: ['See players'] },
      waitlisted: { path: '/sessions/:waitlistedSessionId' },
      manage: { user: 'staff', steps: ['Manage session'] },
    },
  },
  LiveQueue: {
    user,
    path: '/queue/:liveSessionId',
    variants: { leave: { steps: ['Leave queue'] } },
  },
  Games: { user, path: '/activity/games' },
  Bookings: { user, path: '/activity/bookings' },
  Coaching: { user, path: '/activity/coaching' },
  Receipts: { user, path: '/activity/receipts' },

  Crews: { user, path: '/crews' },
  CreateCrew: { user, path: '/create-crew' },
  JoinCrew: { user, path: '/join-crew' },
  CrewRoom: {
    user,
    path: '/crews/:crewId',
    variants: { queueUp: { steps: ['Queue up'] }, headToHead: { steps: [/^Alex/] } },
  },
  CrewMembers: { user, path: '/crews/:crewId/members' },
  RenameCrew: { user, path: '/crews/:crewId/rename' },
  CrewMatches: { user, path: '/crews/:crewId/matches' },
  RecordMatch: { user, path: '/crews/:crewId/record' },
  CorrectMatch: { user, path: '/crews/:crewId/matches/:resultId' },

  CoachList: { user, path: '/clubs/:clubId/coaches' },
  RequestLesson: { user, path: '/coaches/:coachId/request' },
  CoachRequestDetail: {
    user,
    path: '/coach-requests/:proposalId',
    variants: { coach: { user: 'coach', path: '/coach-requests/:requestId' } },
  },
  CoachInbox: { user: 'coach', path: '/coach-inbox' },
  ProposeLessonTime: { user: 'coach', path: '/coach-requests/:requestId/propose' },
  CoachProfile: { user: 'coach', path: '/coaches/:coachId/edit' },
} satisfies ScreenEntries;
