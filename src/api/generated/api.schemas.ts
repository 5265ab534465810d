/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
export interface AbsentParty {
  /** The party checked in earlier. */
  hasLeft: boolean;
  name: string;
  /** @minimum 0 */
  partySize: number;
  sessionEntryId: string;
}

/**
 * An RFC 3339 instant with the club's UTC offset.
 */
export type ClubTime = string;

export type QueueAlertReason = typeof QueueAlertReason[keyof typeof QueueAlertReason];


export const QueueAlertReason = {
  courtIdle: 'courtIdle',
  entrySkipped: 'entrySkipped',
} as const;

/**
 * A situation that the automatic order cannot resolve, with the remedies that staff can choose.
 */
export interface QueueAlert {
  entryId: string;
  reason: QueueAlertReason;
  /**
     * The size of the short-handed game on offer; null below two players.
     * @minimum 0
     * @nullable
     */
  shortHandedPlayerCount: number | null;
  /**
     * The earliest entry whose split lets `entryId` make a four; null if there is none.
     * @nullable
     */
  splitEntryId: string | null;
}

export type StaffCommandKind = typeof StaffCommandKind[keyof typeof StaffCommandKind];


export const StaffCommandKind = {
  start: 'start',
  advance: 'advance',
  assignCourt: 'assignCourt',
  callShortHanded: 'callShortHanded',
  reorder: 'reorder',
  substitute: 'substitute',
  remove: 'remove',
  split: 'split',
} as const;

export type QueuePlayerKind = typeof QueuePlayerKind[keyof typeof QueuePlayerKind];


export const QueuePlayerKind = {
  member: 'member',
  guest: 'guest',
  unnamedGuest: 'unnamedGuest',
  walkIn: 'walkIn',
} as const;

export interface QueuePlayer {
  gameCount: number;
  id: string;
  /** The player leaves when the current game ends. */
  isLeaving: boolean;
  isMe: boolean;
  kind: QueuePlayerKind;
  name: string;
  /** Shared by a member and their guests. */
  partyId: string;
}

export interface StaffCommand {
  /** @nullable */
  courtId: string | null;
  kind: StaffCommandKind;
  /** The players whom the command moved. */
  players: QueuePlayer[];
}

export interface QueueConsole {
  /** Joined parties with someone who is not in the queue, in joining order. */
  absentParties: AbsentParty[];
  alert: QueueAlert | null;
  lastCommand: StaffCommand | null;
}

export interface QueueCourt {
  gameStartedAt: ClubTime | null;
  id: string;
  label: string;
}

export type QueueEntryState = typeof QueueEntryState[keyof typeof QueueEntryState];


export const QueueEntryState = {
  waiting: 'waiting',
  onDeck: 'onDeck',
  onCourt: 'onCourt',
  done: 'done',
} as const;

export interface QueueEntry {
  /** @nullable */
  courtId: string | null;
  /** @nullable */
  crewId: string | null;
  /** @nullable */
  crewName: string | null;
  estimatedStart: ClubTime | null;
  id: string;
  /** On court, the break starts when the game ends. */
  isOnBreak: boolean;
  /** @minimum 0 */
  playerCount: number;
  players: QueuePlayer[];
  /**
     * One-based, in the stack. 0 on court and when done.
     * @minimum 0
     */
  position: number;
  state: QueueEntryState;
  /** The players who have an account. */
  userIds: string[];
  waitingSince: ClubTime;
}

/**
 * The caller's last game, which a crew played and nobody has recorded as a match.
 */
export interface MatchOffer {
  crewId: string;
  crewName: string;
  /** The crew's members in that game: at least two. */
  userIds: string[];
}

export type SessionStatus = typeof SessionStatus[keyof typeof SessionStatus];


export const SessionStatus = {
  scheduled: 'scheduled',
  live: 'live',
  ended: 'ended',
  cancelled: 'cancelled',
} as const;

export interface Queue {
  canCheckIn: boolean;
  checkInOpensAt: ClubTime | null;
  clubId: string;
  clubName: string;
  console: QueueConsole | null;
  courts: QueueCourt[];
  end: ClubTime;
  /** The entries on court, then the stack in position order. */
  entries: QueueEntry[];
  /**
     * Finished games.
     * @minimum 0
     */
  gameCount: number;
  matchOffer: MatchOffer | null;
  myEntry: QueueEntry | null;
  sessionId: string;
  start: ClubTime;
  status: SessionStatus;
  title: string;
  version: number;
}

export interface ActiveQueue {
  queue: Queue | null;
}

export interface AddWalkInBody {
  /**
     * Makes a retry safe.
     * @nullable
     */
  id?: string | null;
  name: string;
}

export interface AdjustPointsBody {
  /**
     * Client-generated. Repeating it has no second effect.
     * @nullable
     */
  id?: string | null;
  /** Negative to remove points. */
  points: number;
  /** Shown in the member's points history. */
  reason: string;
}

export interface AdvanceQueueBody {
  courtId: string;
  /** Stale only if this court's game changed after it. */
  expectedVersion: number;
}

export type ReservationKind = typeof ReservationKind[keyof typeof ReservationKind];


export const ReservationKind = {
  booking: 'booking',
  session: 'session',
  lesson: 'lesson',
  closure: 'closure',
} as const;

export interface AffectedReservation {
  /** False for a session that keeps some of its courts. */
  cancelled: boolean;
  courtIds: string[];
  courtLabels: string[];
  end: ClubTime;
  id: string;
  /** True for a caller with no account, whom staff must tell themselves. */
  isGuest: boolean;
  kind: ReservationKind;
  playerCount: number;
  refundAmount: number;
  start: ClubTime;
  /**
     * The player's name or the session's title.
     * @nullable
     */
  title: string | null;
}

export interface AppointCoachBody {
  /** The email of one of the club's members. */
  email: string;
  ratePerHour: number;
}

export interface AssignQueueCourtBody {
  courtId: string;
  /** Waiting entries that total two to four players. */
  entryIds: string[];
  expectedVersion: number;
}

export interface AvailabilitySlot {
  end: ClubTime;
  /** True once the slot has started. */
  past: boolean;
  price: number;
  start: ClubTime;
}

/**
 * An ISO 4217 code. Every amount is an integer in this currency's minor unit.
 */
export type Currency = string;

export interface Rebooking {
  end: ClubTime;
  start: ClubTime;
}

/**
 * Where the money is. A refund turns `due` and `writtenOff` into `voided`, and `collected` into
 * `owed` at the club or `returned` through the gateway.
 */
export type Settlement = typeof Settlement[keyof typeof Settlement];


export const Settlement = {
  due: 'due',
  collected: 'collected',
  writtenOff: 'writtenOff',
  voided: 'voided',
  owed: 'owed',
  returned: 'returned',
} as const;

export type SettlementMode = typeof SettlementMode[keyof typeof SettlementMode];


export const SettlementMode = {
  immediate: 'immediate',
  atClub: 'atClub',
} as const;

export type ReceiptStatus = typeof ReceiptStatus[keyof typeof ReceiptStatus];


export const ReceiptStatus = {
  paid: 'paid',
  due: 'due',
  refunded: 'refunded',
} as const;

/**
 * The part of a receipt that a booking shows.
 */
export interface BookingReceipt {
  /** Credited when the payment is collected. */
  earnedPoints: number;
  id: string;
  redeemedPoints: number;
  settlement: Settlement;
  settlementMode: SettlementMode;
  status: ReceiptStatus;
  total: number;
}

export type BookingStatus = typeof BookingStatus[keyof typeof BookingStatus];


export const BookingStatus = {
  pending: 'pending',
  confirmed: 'confirmed',
  cancelled: 'cancelled',
  expired: 'expired',
} as const;

export interface Booking {
  canCancel: boolean;
  cancelDeadline: ClubTime;
  clubAddress: string;
  clubId: string;
  clubLat: number;
  clubLng: number;
  clubName: string;
  courtId: string;
  courtLabel: string;
  currency: Currency;
  end: ClubTime;
  expiresAt: ClubTime | null;
  id: string;
  indoor: boolean;
  /** Before any discount. `receipt.total` is the amount charged. */
  price: number;
  rebooking: Rebooking | null;
  receipt: BookingReceipt | null;
  start: ClubTime;
  status: BookingStatus;
  /** True while the booking is pending or confirmed and has not ended. */
  upcoming: boolean;
}

export interface CancelSessionBody {
  /** Also cancels the later sessions of the same weekly series. */
  includeFollowing?: boolean;
  /** Shown to the players. */
  reason?: string;
}

export interface CheckInToQueueBody {
  /**
     * For staff: the party to check in. The caller's own by default.
     * @nullable
     */
  sessionEntryId?: string | null;
}

export interface Closure {
  courtIds: string[];
  courtLabels: string[];
  end: ClubTime;
  id: string;
  reason: string;
  start: ClubTime;
}

export interface Features {
  booking: boolean;
  coaching: boolean;
  openPlay: boolean;
  queue: boolean;
  rewards: boolean;
}

export type MembershipRole = typeof MembershipRole[keyof typeof MembershipRole];


export const MembershipRole = {
  member: 'member',
  staff: 'staff',
} as const;

export interface ClubSummary {
  city: string;
  /**
     * Active courts.
     * @minimum 0
     */
  courtCount: number;
  currency: Currency;
  /**
     * Null unless the request gave `lat` and `lng`.
     * @nullable
     */
  distanceMeters: number | null;
  features: Features;
  id: string;
  lowestHourlyPrice: number;
  name: string;
  /**
     * A path on this server that needs no auth token.
     * @nullable
     */
  photoUrl: string | null;
  /**
     * The caller's points. Null when rewards are off.
     * @nullable
     */
  rewardBalance: number | null;
  role: MembershipRole | null;
}

export interface ClubActivity {
  /** Coaches with a published profile. */
  coachCount: number;
  /**
     * Per hour. Null when `coachCount` is 0.
     * @nullable
     */
  lowestCoachRate: number | null;
  /** Sessions that have not ended and start today or in the next six days. */
  weekSessionCount: number;
}

export interface OpeningStatus {
  closesAt: ClubTime | null;
  isOpen: boolean;
  opensAt: ClubTime | null;
}

export interface Court {
  active: boolean;
  id: string;
  indoor: boolean;
  label: string;
}

/**
 * A time of day in the club's timezone, as `HH:MM`. `24:00` is read as `00:00`.
 * @pattern ^\d{1,2}:\d{2}$
 */
export type LocalTime = string;

/**
 * `closes <= opens` means the next day.
 */
export interface OpeningHours {
  closes: LocalTime;
  opens: LocalTime;
  /** 0 is Sunday. */
  weekday: number;
}

/**
 * The price of each slot that starts in this range. `endTime <= startTime` means the next day.
 */
export interface PriceRule {
  endTime: LocalTime;
  price: number;
  startTime: LocalTime;
  /** The days on which the range starts; 0 is Sunday. */
  weekdays: number[];
}

export interface RewardRule {
  /** Points earned for each 100 minor units charged. */
  pointsPerUnit: number;
  /** Points that pay for one unit of the currency. */
  redeemRate: number;
}

/**
 * A date in the club's timezone.
 */
export type LocalDate = string;

export type Club = ClubSummary & ClubActivity & OpeningStatus & ({
  address: string;
  bookingWindowDays: number;
  /** True when the caller is staff and `timezone` and `currency` can still be changed. */
  canChangeRegion: boolean;
  cancelHours: number;
  /** Active courts, in display order. */
  courts: Court[];
  inactiveCourts: Court[];
  lat: number;
  lng: number;
  maxActiveBookings: number;
  now: ClubTime;
  /** A weekday that is absent is closed. */
  openingHours: OpeningHours[];
  priceRules: PriceRule[];
  rewardRule: RewardRule;
  /**
     * What `rewardBalance` is worth, in minor units.
     * @nullable
     */
  rewardValue: number | null;
  slotPrice: number;
  /** True when the club has suspended the caller. */
  suspended: boolean;
  timezone: string;
  today: LocalDate;
});

export interface CourtAvailability {
  id: string;
  indoor: boolean;
  label: string;
  /**
     * Ascending indexes into `slots`.
     * @items.minimum 0
     */
  takenSlots: number[];
}

export interface ClubAvailability {
  clubName: string;
  /** The active courts, in display order. */
  courts: CourtAvailability[];
  currency: Currency;
  date: LocalDate;
  /** Today, or yesterday while its opening hours still have slots after midnight. */
  firstDate: LocalDate;
  /** The last date of the booking window. */
  lastDate: LocalDate;
  /** @minimum 0 */
  maxSlotsPerBooking: number;
  /** Empty when the club is closed on `date`. */
  slots: AvailabilitySlot[];
}

export interface ClubPhoto {
  /** @nullable */
  photoUrl: string | null;
}

export interface LiveSession {
  id: string;
  playingCount: number;
  title: string;
  waitingCount: number;
}

export interface ClubToday {
  /** @minimum 0 */
  bookingCount: number;
  /** The share of today's available court time that bookings, sessions and lessons use. */
  courtUsePercent: number;
  currency: Currency;
  date: LocalDate;
  /** Everything that is due at the club, whatever its date. */
  dueAmount: number;
  liveSessions: LiveSession[];
  owedAmount: number;
}

export interface LessonPrice {
  minutes: number;
  price: number;
}

/**
 * What other players may see of a user. `displayName` and `skill` are null until the user sets
 * them, and after the account is deleted.
 */
export interface Player {
  /** @nullable */
  displayName: string | null;
  id: string;
  /** @nullable */
  skill: number | null;
}

export interface Coach {
  bio: string;
  clubId: string;
  clubName: string;
  currency: Currency;
  id: string;
  /** One price for each lesson length, court included. */
  lessonPrices: LessonPrice[];
  published: boolean;
  ratePerHour: number;
  user: Player;
}

export type CoachRequestParty = typeof CoachRequestParty[keyof typeof CoachRequestParty];


export const CoachRequestParty = {
  player: 'player',
  coach: 'coach',
} as const;

export type CoachRequestOverlap = typeof CoachRequestOverlap[keyof typeof CoachRequestOverlap];


export const CoachRequestOverlap = {
  lesson: 'lesson',
  request: 'request',
} as const;

export type CoachRequestStatus = typeof CoachRequestStatus[keyof typeof CoachRequestStatus];


export const CoachRequestStatus = {
  requested: 'requested',
  accepted: 'accepted',
  declined: 'declined',
  proposed: 'proposed',
  paid: 'paid',
  completed: 'completed',
  cancelled: 'cancelled',
} as const;

export interface CoachRequest {
  /** Whether the caller can accept or decline. A coach who can may also propose a time. */
  canAnswer: boolean;
  canCancel: boolean;
  canPay: boolean;
  cancelDeadline: ClubTime;
  clubAddress: string;
  clubId: string;
  clubName: string;
  coach: Player;
  coachId: string;
  /** @nullable */
  courtLabel: string | null;
  currency: Currency;
  end: ClubTime;
  expiresAt: ClubTime | null;
  id: string;
  minutes: number;
  /** Which of the two the caller is. */
  myParty: CoachRequestParty;
  note: string;
  overlap: CoachRequestOverlap | null;
  player: Player;
  price: number;
  proposedStart: ClubTime | null;
  /**
     * Shown to the player only.
     * @nullable
     */
  receiptId: string | null;
  requestedStart: ClubTime;
  /** The proposed time while the status is `proposed`, otherwise the requested or agreed one. */
  start: ClubTime;
  status: CoachRequestStatus;
}

export interface CombineCrewEntriesBody {
  crewId: string;
  /** The caller is always included, and every member brings their guests. */
  userIds: string[];
}

export interface ConfirmationBody {
  confirmed?: boolean;
}

/**
 * A free court that `POST /bookings` can hold.
 */
export interface CourtOffer {
  clubId: string;
  courtId: string;
  courtLabel: string;
  currency: Currency;
  end: ClubTime;
  /**
     * The number of the club's courts that are free for this period, this one included.
     * @minimum 0
     */
  freeCourtCount: number;
  indoor: boolean;
  price: number;
  start: ClubTime;
}

export interface CourtOffers {
  items: CourtOffer[];
}

export type CourtSearchResult = CourtOffer & ({
  city: string;
  clubName: string;
  /**
     * Null in a city search.
     * @nullable
     */
  distanceMeters: number | null;
  /** The club's opening date, which is the day before `start` for a time after midnight. */
  openingDate: LocalDate;
  /** @nullable */
  photoUrl: string | null;
});

export type SlotStatus = typeof SlotStatus[keyof typeof SlotStatus];


export const SlotStatus = {
  free: 'free',
  taken: 'taken',
  past: 'past',
} as const;

export interface CourtSlot {
  end: ClubTime;
  price: number;
  start: ClubTime;
  status: SlotStatus;
}

export interface CourtSlots {
  currency: Currency;
  date: LocalDate;
  slots: CourtSlot[];
}

export interface CourtUseCell {
  availableMinutes: number;
  /** 0 to 23, in the club's timezone. */
  hour: number;
  usedMinutes: number;
  /** 0 is Sunday. */
  weekday: number;
}

/**
 * In court-minutes. Bookings, sessions and lessons use a court. A court is available during the
 * club's current opening hours unless a closure covers it, and whenever it is used.
 */
export interface CourtUse {
  availableMinutes: number;
  /** Ordered by weekday and hour. An hour with no available court has no cell. */
  cells: CourtUseCell[];
  usedMinutes: number;
}

/**
 * An RFC 3339 instant with any UTC offset.
 */
export type RequestTime = string;

export interface CreateBookingBody {
  courtId: string;
  end: RequestTime;
  start: RequestTime;
}

export type TargetType = typeof TargetType[keyof typeof TargetType];


export const TargetType = {
  booking: 'booking',
  session: 'session',
  coaching: 'coaching',
} as const;

export interface CreateCheckoutBody {
  /**
     * The total that the player was shown. Any other total gives `price_changed` and no charge.
     * @nullable
     */
  expectedTotal?: number | null;
  redeemPoints?: number;
  /** The ID of a booking, a session entry or a coach request. */
  targetId: string;
  targetType: TargetType;
}

export interface CreateClosureBody {
  confirmed?: boolean;
  courtIds: string[];
  date: LocalDate;
  /** `endTime <= startTime` means the next day. */
  endTime: LocalTime;
  /**
     * Makes a retry safe.
     * @nullable
     */
  id?: string | null;
  /** Shown to the affected players. */
  reason: string;
  startTime: LocalTime;
}

export interface CreateClubBody {
  address: string;
  city: string;
  courtCount: number;
  /** An ISO 4217 code. */
  currency: string;
  /**
     * Client-generated. Repeating it returns the existing club.
     * @nullable
     */
  id?: string | null;
  lat: number;
  lng: number;
  name: string;
  openingHours: OpeningHours[];
  /** The price of 30 minutes, in minor units. */
  slotPrice: number;
  /** An IANA name, such as America/Chicago. */
  timezone: string;
}

export interface CreateCoachRequestBody {
  coachId: string;
  date: LocalDate;
  /**
     * Makes a retry safe.
     * @nullable
     */
  id?: string | null;
  /** 30, 60 or 90. */
  minutes: number;
  /** @nullable */
  note?: string | null;
  startTime: LocalTime;
}

export interface CreateCourtBody {
  /**
     * Client-generated. Repeating it adds no second court.
     * @nullable
     */
  id?: string | null;
  indoor?: boolean;
  label: string;
}

export interface CreateCrewBody {
  /**
     * Makes a retry return the crew that the first request created.
     * @nullable
     */
  id?: string | null;
  name: string;
}

export interface CreateDeskBookingBody {
  courtId: string;
  end: RequestTime;
  /**
     * A caller with no account.
     * @nullable
     */
  guestName?: string | null;
  /**
     * Makes a retry safe.
     * @nullable
     */
  id?: string | null;
  start: RequestTime;
  /**
     * A member. Give this or `guestName`.
     * @nullable
     */
  userId?: string | null;
  /**
     * How many consecutive weeks to book, 1 by default.
     * @minimum 1
     * @maximum 26
     * @nullable
     */
  weekCount?: number | null;
}

/**
 * How finished players rejoin the queue.
 */
export type Rotation = typeof Rotation[keyof typeof Rotation];


export const Rotation = {
  fifo: 'fifo',
  interleaved: 'interleaved',
} as const;

export interface CreateSessionBody {
  capacity: number;
  courtIds?: string[];
  date: LocalDate;
  /** At or before `startTime` means the next day. */
  endTime: LocalTime;
  /** A short label, such as "Doubles". */
  format: string;
  /**
     * Makes a retry return the same session.
     * @nullable
     */
  id?: string | null;
  /** For one player. */
  price: number;
  rotation?: Rotation;
  skillMax: number;
  skillMin: number;
  /** Leaves out the weeks in which a court is taken. */
  skipConflicts?: boolean;
  startTime: LocalTime;
  title: string;
  /**
     * More than 1 repeats the session weekly at the same club-local time.
     * @minimum 1
     * @maximum 26
     * @nullable
     */
  weekCount?: number | null;
}

export interface CreateSessionEntryBody {
  /** At most `partySize - 1` names. Blank ones are ignored. */
  guestNames?: string[];
  /**
     * The player and their guests.
     * @minimum 1
     * @maximum 4
     */
  partySize: number;
}

export interface CreateSlotAlertBody {
  clubId: string;
  /**
     * Omit it to watch every court of the club.
     * @nullable
     */
  courtId?: string | null;
  end: RequestTime;
  start: RequestTime;
}

export interface HeadToHead {
  /** @minimum 0 */
  losses: number;
  opponentId: string;
  /** @minimum 0 */
  wins: number;
}

export interface CrewStanding {
  /** One record for each opponent met, the most frequent first. */
  headToHead: HeadToHead[];
  /** @minimum 0 */
  losses: number;
  /**
     * From 1. Players with equal records share a rank. Null with no games.
     * @minimum 0
     * @nullable
     */
  rank: number | null;
  /** The current run: positive for wins and negative for losses. */
  streak: number;
  userId: string;
  /**
     * Wins divided by games played. Null with no games.
     * @nullable
     */
  winRatio: number | null;
  /** @minimum 0 */
  wins: number;
}

export interface Crew {
  /** Those who have left and appear in `standings`. */
  formerMembers: Player[];
  id: string;
  inviteCode: string;
  /**
     * The number of matches that `standings` covers.
     * @minimum 0
     */
  matchCount: number;
  /** In joining order. */
  members: Player[];
  name: string;
  ownerId: string;
  standings: CrewStanding[];
}

/**
 * Two teams of user IDs, one against one or two against two, and their scores.
 */
export interface CrewMatch {
  scoreA: number;
  scoreB: number;
  teamA: string[];
  teamB: string[];
}

export interface CrewMatchGame {
  crewId: string;
  crewName: string;
  /** False after the user has left the crew. */
  isMember: boolean;
  opponentNames: string[];
  opponentScore: number;
  ownScore: number;
  partnerNames: string[];
}

export interface CrewSummary {
  id: string;
  /** @nullable */
  lastPlayedAt: string | null;
  /** In joining order. Empty for a member who has set no name. */
  memberNames: string[];
  myLosses: number;
  myWins: number;
  name: string;
}

export interface CurrencyOption {
  code: Currency;
  /**
     * The number of decimal digits in an amount.
     * @minimum 0
     */
  exponent: number;
  name: string;
}

/**
 * `net` is `sales` less `discounts`, `refunds` and `writeOffs`. It includes what is still due.
 */
export interface RevenueTotals {
  /** Money that came in, at the desk or through the gateway. */
  collected: number;
  discounts: number;
  net: number;
  /** Includes cancelled purchases that were never collected. */
  refunds: number;
  /** Money that went back to players. */
  returned: number;
  /** Before discounts. */
  sales: number;
  writeOffs: number;
}

export interface DailyRevenue {
  date: LocalDate;
  totals: RevenueTotals;
}

export type DeletionBlockerReason = typeof DeletionBlockerReason[keyof typeof DeletionBlockerReason];


export const DeletionBlockerReason = {
  paymentDue: 'paymentDue',
  refundOwed: 'refundOwed',
  refundAtClub: 'refundAtClub',
  paymentInProgress: 'paymentInProgress',
  lastStaffMember: 'lastStaffMember',
} as const;

export interface DeletionBlocker {
  /** 0 for `lastStaffMember`. */
  amount: number;
  clubId: string;
  clubName: string;
  currency: Currency;
  reason: DeletionBlockerReason;
}

export type DeletionOutcome = typeof DeletionOutcome[keyof typeof DeletionOutcome];


export const DeletionOutcome = {
  cancelled: 'cancelled',
  cancelledAsCoach: 'cancelledAsCoach',
  notRefunded: 'notRefunded',
} as const;

export interface DeletionItem {
  /** What has been paid for it. */
  amount: number;
  clubId: string;
  clubName: string;
  currency: Currency;
  /** True if staff took the payment, so only they can return it. */
  isPaidAtClub: boolean;
  outcome: DeletionOutcome;
  start: ClubTime;
  targetId: string;
  targetType: TargetType;
  title: string;
}

export interface DeletionPreview {
  /** Deletion is refused unless this is empty. */
  blockers: DeletionBlocker[];
  clubCount: number;
  crewCount: number;
  items: DeletionItem[];
  /** The points that the user loses, over all clubs with rewards on. */
  rewardPoints: number;
}

/**
 * What staff record about a payment that is settled in person.
 */
export type DeskAction = typeof DeskAction[keyof typeof DeskAction];


export const DeskAction = {
  collect: 'collect',
  writeOff: 'writeOff',
  return: 'return',
} as const;

export interface DeskPayment {
  amount: number;
  id: string;
  start: ClubTime;
  targetType: TargetType;
  title: string;
}

/**
 * One player's open payments. Callers with no account are grouped by name.
 */
export interface DeskBalance {
  /** Earliest start first. */
  payments: DeskPayment[];
  /** @nullable */
  playerName: string | null;
  total: number;
  /**
     * Null for a caller with no account.
     * @nullable
     */
  userId: string | null;
}

export interface DeskBookingResult {
  bookingIds: string[];
  /** The starts of the weeks that were skipped because the court is taken or closed. */
  conflicts: ClubTime[];
}

export type PaymentEventKind = typeof PaymentEventKind[keyof typeof PaymentEventKind];


export const PaymentEventKind = {
  authorised: 'authorised',
  collected: 'collected',
  writtenOff: 'writtenOff',
  refunded: 'refunded',
  returned: 'returned',
} as const;

/**
 * A payment that a staff member collected, wrote off or returned.
 */
export interface DeskEvent {
  /**
     * Null once the account is deleted.
     * @nullable
     */
  actorName: string | null;
  amount: number;
  createdAt: ClubTime;
  id: number;
  kind: PaymentEventKind;
  /**
     * Null once the account is deleted.
     * @nullable
     */
  playerName: string | null;
  title: string;
}

export interface DeskTotals {
  dueAmount: number;
  owedAmount: number;
}

/**
 * Limits, counts and other values that a client needs for its text.
 */
export type ErrorBodyDetails = {[key: string]: unknown};

export type ErrorCode = typeof ErrorCode[keyof typeof ErrorCode];


export const ErrorCode = {
  malformed_request: 'malformed_request',
  unauthenticated: 'unauthenticated',
  forbidden: 'forbidden',
  not_found: 'not_found',
  method_not_allowed: 'method_not_allowed',
  invalid_state: 'invalid_state',
  payload_too_large: 'payload_too_large',
  invalid_value: 'invalid_value',
  rate_limited: 'rate_limited',
  internal: 'internal',
  unavailable: 'unavailable',
  invalid_code: 'invalid_code',
  sign_in_locked: 'sign_in_locked',
  balance_unsettled: 'balance_unsettled',
  feature_disabled: 'feature_disabled',
  member_suspended: 'member_suspended',
  last_staff_member: 'last_staff_member',
  court_label_taken: 'court_label_taken',
  invalid_image: 'invalid_image',
  opening_hours_overlap: 'opening_hours_overlap',
  confirmation_required: 'confirmation_required',
  slot_taken: 'slot_taken',
  slot_in_past: 'slot_in_past',
  outside_opening_hours: 'outside_opening_hours',
  outside_booking_window: 'outside_booking_window',
  court_unavailable: 'court_unavailable',
  booking_limit_reached: 'booking_limit_reached',
  slot_alert_limit_reached: 'slot_alert_limit_reached',
  hold_expired: 'hold_expired',
  payment_refused: 'payment_refused',
  price_changed: 'price_changed',
  payment_in_progress: 'payment_in_progress',
  redemption_over_limit: 'redemption_over_limit',
  cancel_deadline_passed: 'cancel_deadline_passed',
  session_closed: 'session_closed',
  already_entered: 'already_entered',
  capacity_below_taken_spots: 'capacity_below_taken_spots',
  stale_version: 'stale_version',
  session_has_no_courts: 'session_has_no_courts',
  check_in_not_open: 'check_in_not_open',
  invalid_group_size: 'invalid_group_size',
  coach_unavailable: 'coach_unavailable',
  no_free_court: 'no_free_court',
  invite_code_not_found: 'invite_code_not_found',
  crew_full: 'crew_full',
  invalid_score: 'invalid_score',
  duplicate_player: 'duplicate_player',
  player_not_in_crew: 'player_not_in_crew',
  export_too_large: 'export_too_large',
} as const;

/**
 * Serialises as the body of an error response.
 */
export interface ErrorBody {
  code: ErrorCode;
  /** Limits, counts and other values that a client needs for its text. */
  details?: ErrorBodyDetails;
  /** The request field that caused the error. */
  field?: string;
  /** Technical English for developers. Clients choose their own text from `code`. */
  message: string;
}

/**
 * Switching `openPlay` off also switches `queue` off.
 */
export interface FeatureChanges {
  /** @nullable */
  booking?: boolean | null;
  /** @nullable */
  coaching?: boolean | null;
  /** @nullable */
  openPlay?: boolean | null;
  /** @nullable */
  queue?: boolean | null;
  /** @nullable */
  rewards?: boolean | null;
}

export interface OpenPlayGame {
  clubName: string;
  coPlayers: QueuePlayer[];
  courtLabel: string;
  minutes: number;
  sessionId: string;
  sessionTitle: string;
  start: ClubTime;
}

/**
 * Exactly one of `openPlay` and `crewMatch` is set.
 */
export interface Game {
  crewMatch: CrewMatchGame | null;
  id: string;
  openPlay: OpenPlayGame | null;
  playedAt: string;
}

export interface JoinCrewBody {
  /** Case and spaces are ignored. */
  inviteCode: string;
}

export type JoinRestriction = typeof JoinRestriction[keyof typeof JoinRestriction];


export const JoinRestriction = {
  sessionClosed: 'sessionClosed',
  featureDisabled: 'featureDisabled',
  memberSuspended: 'memberSuspended',
} as const;

export interface KindRevenue {
  targetType: TargetType;
  totals: RevenueTotals;
}

export type MatchResult = CrewMatch & {
  /** Whether the caller may correct or delete the result. */
  canEdit: boolean;
  crewId: string;
  id: string;
  playedAt: string;
  /** Everyone on either team. */
  players: Player[];
  recordedBy: string;
};

export interface MyCoachRole {
  clubId: string;
  clubName: string;
  /** The coach ID. */
  id: string;
  published: boolean;
}

export interface MyStaffClub {
  id: string;
  name: string;
}

/**
 * The caller's own account, with the roles that decide which screens the app offers.
 */
export interface Me {
  coachProfiles: MyCoachRole[];
  createdAt: string;
  /**
     * Null until the user sets it.
     * @nullable
     */
  displayName: string | null;
  email: string;
  id: string;
  isCoach: boolean;
  isStaff: boolean;
  /** Future requests that wait for the caller's answer as a coach. */
  pendingCoachRequestCount: number;
  /** @nullable */
  skill: number | null;
  staffClubs: MyStaffClub[];
}

export interface MemberCoach {
  id: string;
  published: boolean;
  ratePerHour: number;
}

export interface Member {
  /** False after the user has left the club. */
  active: boolean;
  coach: MemberCoach | null;
  /** @nullable */
  displayName: string | null;
  email: string;
  joinedAt: ClubTime;
  /**
     * Null when rewards are off.
     * @nullable
     */
  rewardBalance: number | null;
  role: MembershipRole;
  /** @nullable */
  skill: number | null;
  suspended: boolean;
  userId: string;
}

export interface MemberCounts {
  coachCount: number;
  memberCount: number;
  staffCount: number;
}

/**
 * Amounts are in minor units.
 */
export interface MemberStatistics {
  /** Confirmed court bookings, past and upcoming. */
  bookingCount: number;
  /** What the member has yet to pay at the desk. */
  dueAmount: number;
  noShowCount: number;
  /** What the club has yet to return. */
  owedAmount: number;
  /** Collected and not refunded. */
  paidAmount: number;
}

export type MemberDetail = Member & MemberStatistics;

/**
 * A booking, session entry or lesson that a member checked out.
 */
export interface MemberPurchase {
  end: ClubTime;
  noShow: boolean;
  receiptId: string;
  settlement: Settlement;
  start: ClubTime;
  targetType: TargetType;
  title: string;
  total: number;
}

export interface MoveBookingBody {
  courtId: string;
}

export type NotificationKind = typeof NotificationKind[keyof typeof NotificationKind];


export const NotificationKind = {
  booking: 'booking',
  refund: 'refund',
  rewards: 'rewards',
  slotAlert: 'slotAlert',
  session: 'session',
  waitlist: 'waitlist',
  queue: 'queue',
  coaching: 'coaching',
  crew: 'crew',
  club: 'club',
} as const;

/**
 * What a notification opens.
 */
export type NotificationSubject = {
  id: string;
  type: 'booking';
} | {
  id: string;
  type: 'receipt';
} | {
  id: string;
  type: 'session';
} | {
  id: string;
  type: 'queue';
} | {
  id: string;
  type: 'coachRequest';
} | {
  id: string;
  type: 'crew';
} | {
  id: string;
  type: 'club';
} | {
  date: string;
  id: string;
  type: 'availability';
};

export interface Notification {
  body: string;
  createdAt: string;
  id: string;
  kind: NotificationKind;
  read: boolean;
  subject: NotificationSubject;
  title: string;
}

export interface PageBooking {
  items: Booking[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageClosure {
  items: Closure[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageClubSummary {
  items: ClubSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageCoach {
  items: Coach[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageCoachRequest {
  items: CoachRequest[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageCourtSearchResult {
  items: CourtSearchResult[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageCrewSummary {
  items: CrewSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageCurrencyOption {
  items: CurrencyOption[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageDeskBalance {
  items: DeskBalance[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageDeskEvent {
  items: DeskEvent[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageGame {
  items: Game[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageMatchResult {
  items: MatchResult[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageMember {
  items: Member[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageMemberPurchase {
  items: MemberPurchase[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PageNotification {
  items: Notification[];
  /** @nullable */
  nextCursor: string | null;
}

/**
 * A discount is a line with a negative amount. `description` never names a person.
 */
export interface ReceiptLine {
  amount: number;
  description: string;
}

export interface Receipt {
  clubId: string;
  clubName: string;
  currency: Currency;
  /** Credited when the payment is collected. */
  earnedPoints: number;
  end: ClubTime;
  id: string;
  issuedAt: ClubTime;
  /** The amounts add up to `total`. */
  lines: ReceiptLine[];
  paymentId: string;
  redeemedPoints: number;
  refundedAt: ClubTime | null;
  settlement: Settlement;
  settlementMode: SettlementMode;
  start: ClubTime;
  status: ReceiptStatus;
  targetId: string;
  targetType: TargetType;
  title: string;
  total: number;
}

export interface PageReceipt {
  items: Receipt[];
  /** @nullable */
  nextCursor: string | null;
}

export type RewardReason = typeof RewardReason[keyof typeof RewardReason];


export const RewardReason = {
  earned: 'earned',
  redeemed: 'redeemed',
  reversed: 'reversed',
  restored: 'restored',
  adjusted: 'adjusted',
} as const;

export interface RewardEntry {
  /**
     * The staff member who made an adjustment.
     * @nullable
     */
  actorName: string | null;
  createdAt: ClubTime;
  /**
     * The receipt's title, or the reason that staff gave for an adjustment.
     * @nullable
     */
  description: string | null;
  id: string;
  points: number;
  reason: RewardReason;
  /**
     * Null for an adjustment, and for a payment that confirmed nothing.
     * @nullable
     */
  receiptId: string | null;
}

export interface PageRewardEntry {
  items: RewardEntry[];
  /** @nullable */
  nextCursor: string | null;
}

export type SessionEntryStatus = typeof SessionEntryStatus[keyof typeof SessionEntryStatus];


export const SessionEntryStatus = {
  held: 'held',
  joined: 'joined',
  waitlisted: 'waitlisted',
  cancelled: 'cancelled',
} as const;

export interface SessionEntry {
  /** Whether the player can cancel, with a refund of any payment. */
  canCancel: boolean;
  /** Whether the player can give the spots up with no refund. */
  canRelease: boolean;
  cancelDeadline: ClubTime;
  expiresAt: ClubTime | null;
  guestNames: string[];
  id: string;
  /** Whether the entry is held after a promotion from the waitlist. */
  isOffer: boolean;
  partySize: number;
  /** For the whole party. */
  price: number;
  sessionId: string;
  status: SessionEntryStatus;
  /**
     * Counts from 1. Null unless the entry is waitlisted.
     * @minimum 0
     * @nullable
     */
  waitlistPos: number | null;
}

export interface SessionSummary {
  capacity: number;
  clubId: string;
  clubName: string;
  currency: Currency;
  end: ClubTime;
  format: string;
  id: string;
  myEntry: SessionEntry | null;
  /** For one player. */
  price: number;
  repeatsWeekly: boolean;
  skillMax: number;
  skillMin: number;
  spotsLeft: number;
  start: ClubTime;
  status: SessionStatus;
  title: string;
  /**
     * The number of parties on the waitlist.
     * @minimum 0
     */
  waitlistCount: number;
}

export interface PageSessionSummary {
  items: SessionSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface TimezoneOption {
  name: string;
  /** The current offset, positive east of Greenwich. */
  utcOffsetMinutes: number;
}

export interface PageTimezoneOption {
  items: TimezoneOption[];
  /** @nullable */
  nextCursor: string | null;
}

export type UpcomingType = typeof UpcomingType[keyof typeof UpcomingType];


export const UpcomingType = {
  booking: 'booking',
  session: 'session',
  lesson: 'lesson',
} as const;

export interface UpcomingItem {
  clubId: string;
  clubName: string;
  end: ClubTime;
  /** The ID of the booking, the session or the coach request. */
  id: string;
  start: ClubTime;
  title: string;
  type: UpcomingType;
}

export interface PageUpcomingItem {
  items: UpcomingItem[];
  /** @nullable */
  nextCursor: string | null;
}

export type PaymentStatus = typeof PaymentStatus[keyof typeof PaymentStatus];


export const PaymentStatus = {
  started: 'started',
  authorised: 'authorised',
  refused: 'refused',
  refunded: 'refunded',
} as const;

/**
 * A JPEG, PNG or WebP file of at most 8 MB and 40 megapixels.
 */
export type PhotoFile = Blob;

export interface PriceOption {
  discount: number;
  earnedPoints: number;
  total: number;
}

export interface ProposeLessonTimeBody {
  date: LocalDate;
  startTime: LocalTime;
}

export type PurchaseState = typeof PurchaseState[keyof typeof PurchaseState];


export const PurchaseState = {
  requested: 'requested',
  held: 'held',
  confirmed: 'confirmed',
  expired: 'expired',
  cancelled: 'cancelled',
} as const;

export interface QueueEntryBody {
  entryId: string;
}

export interface Quote {
  cancelDeadline: ClubTime;
  /** Whether the player could still cancel after paying now. */
  cancellable: boolean;
  clubAddress: string;
  clubId: string;
  clubLat: number;
  clubLng: number;
  clubName: string;
  /** @nullable */
  clubPhotoUrl: string | null;
  currency: Currency;
  /** The price with `maxRedeemablePoints` redeemed. */
  discountedPrice: PriceOption;
  end: ClubTime;
  expiresAt: ClubTime | null;
  /** The price with no points redeemed. */
  fullPrice: PriceOption;
  lines: ReceiptLine[];
  maxRedeemablePoints: number;
  /** The club's opening date, which is the day before `start` for a time after midnight. */
  openingDate: LocalDate;
  paymentStatus: PaymentStatus | null;
  /**
     * Set once the purchase has been paid.
     * @nullable
     */
  receiptId: string | null;
  /**
     * Null when the club has rewards off.
     * @nullable
     */
  rewardBalance: number | null;
  settlementMode: SettlementMode;
  start: ClubTime;
  /** Only `held` can be paid. */
  state: PurchaseState;
  subtotal: number;
  title: string;
}

export interface RecordCrewResultBody {
  /**
     * Makes a retry return the result that the first request recorded.
     * @nullable
     */
  id?: string | null;
  scoreA: number;
  scoreB: number;
  teamA: string[];
  teamB: string[];
}

export interface RemoveQueuePlayersBody {
  playerIds: string[];
}

export interface RenameCrewBody {
  name: string;
}

export interface ReorderCourtsBody {
  /** Courts that are not listed follow the listed ones. */
  courtIds: string[];
}

export interface ReorderQueueEntryBody {
  entryId: string;
  /**
     * One-based. A position past the end means the back.
     * @minimum 1
     * @maximum 65535
     */
  position: number;
}

export interface Revenue {
  /** Every day of the range, in order. */
  days: DailyRevenue[];
  /** Every target type. */
  kinds: KindRevenue[];
  totals: RevenueTotals;
}

export interface Report {
  courtUse: CourtUse;
  currency: Currency;
  revenue: Revenue;
}

export interface RequestCodeBody {
  email: string;
}

export interface ReservationPayment {
  amount: number;
  id: string;
  settlement: Settlement;
}

/**
 * One court's allocation with its owner, as staff see it.
 */
export interface Reservation {
  /** @nullable */
  coachName: string | null;
  courtId: string;
  courtLabel: string;
  end: ClubTime;
  /** True until the player has been through checkout. */
  held: boolean;
  /** The ID of the booking, session, coach request or closure. */
  id: string;
  kind: ReservationKind;
  noShow: boolean;
  payment: ReservationPayment | null;
  repeats: boolean;
  start: ClubTime;
  /**
     * The player's or caller's name, the session's title or the closure's reason. Null for a
     * player with no display name.
     * @nullable
     */
  title: string | null;
  /** @nullable */
  userId: string | null;
}

export interface RewardRuleChanges {
  /** @nullable */
  pointsPerUnit?: number | null;
  /** @nullable */
  redeemRate?: number | null;
}

export interface ScheduleSlot {
  /** True outside the opening hours. */
  closed: boolean;
  end: ClubTime;
  /** Staff can book a slot until it ends. Always true for a closed slot. */
  ended: boolean;
  /** 0 for a closed slot. */
  price: number;
  start: ClubTime;
}

export interface Schedule {
  /** The active courts. */
  courts: Court[];
  currency: Currency;
  date: LocalDate;
  /** @minimum 0 */
  maxSlotsPerBooking: number;
  /** By start, including any outside the opening hours. */
  reservations: Reservation[];
  /**
     * Consecutive. They cover the opening hours and any reservation outside them, so a closed day
     * with no reservation has none.
     */
  slots: ScheduleSlot[];
  today: LocalDate;
}

/**
 * The `details` of a `confirmation_required` error.
 */
export interface ScheduleImpact {
  /** @minimum 0 */
  affectedCount: number;
  currency: Currency;
  items: AffectedReservation[];
  /** The sum of the payments that would be refunded, or voided if they are still due. */
  refundTotal: number;
}

export interface SessionParty {
  entryId: string;
  /** Empty unless the caller is staff or the party's player. */
  guestNames: string[];
  partySize: number;
  player: Player;
  status: SessionEntryStatus;
}

/**
 * Where the caller's skill is, relative to the session's range.
 */
export type SkillMismatch = typeof SkillMismatch[keyof typeof SkillMismatch];


export const SkillMismatch = {
  below: 'below',
  above: 'above',
} as const;

export type SessionDetail = SessionSummary & ({
  cancelDeadline: ClubTime | null;
  clubAddress: string;
  courts: Court[];
  isStaff: boolean;
  joinRestriction: JoinRestriction | null;
  /** In joining order. Only staff see the parties that are held or waitlisted. */
  parties: SessionParty[];
  /** Whether the club has a queue and the session is live or about to start. */
  queueOpen: boolean;
  receipt: Receipt | null;
  rotation: Rotation;
  skillMismatch: SkillMismatch | null;
});

export interface SetNoShowBody {
  noShow: boolean;
}

export interface SetPushTokenBody {
  token: string;
}

export interface SetQueueBreakBody {
  isOnBreak: boolean;
  /**
     * For staff: a player of the entry. The caller by default.
     * @nullable
     */
  playerId?: string | null;
}

export interface SettlePaymentsBody {
  action: DeskAction;
  /**
     * @minItems 1
     * @maxItems 500
     */
  paymentIds: string[];
}

export interface SignInResult {
  token: string;
  user: Me;
}

export interface SlotAlert {
  clubId: string;
  clubName: string;
  /**
     * Null when the alert covers every court of the club.
     * @nullable
     */
  courtId: string | null;
  /** @nullable */
  courtLabel: string | null;
  end: ClubTime;
  id: string;
  start: ClubTime;
}

export interface SlotAlerts {
  /** At most 20. */
  items: SlotAlert[];
}

export interface StaffCancellationBody {
  /** Also cancels the later weeks of a weekly booking. */
  includeFollowing?: boolean;
  /**
     * Shown to the player.
     * @nullable
     */
  reason?: string | null;
}

export interface StartQueueBody {
  /** Also checks in every joined party, in joining order. */
  checkInAll?: boolean;
}

export interface SubstituteQueuePlayerBody {
  courtId: string;
  incomingPlayerId: string;
  /**
     * Takes the incoming player's position. Omit it to fill a vacancy.
     * @nullable
     */
  outgoingPlayerId?: string | null;
}

export interface UndoQueueCommandBody {
  /** Stale only if another staff command came after it. */
  expectedVersion: number;
}

export interface UnreadCount {
  count: number;
}

/**
 * An absent field keeps its value.
 */
export interface UpdateClubBody {
  /** @nullable */
  address?: string | null;
  /** @nullable */
  bookingWindowDays?: number | null;
  /** @nullable */
  cancelHours?: number | null;
  /** @nullable */
  city?: string | null;
  /**
     * Immutable once the club has a booking, a session or a coach request.
     * @nullable
     */
  currency?: string | null;
  features?: FeatureChanges | null;
  /** @nullable */
  lat?: number | null;
  /** @nullable */
  lng?: number | null;
  /** @nullable */
  maxActiveBookings?: number | null;
  /** @nullable */
  name?: string | null;
  /**
     * Replaces every rule. Where rules overlap, the first applies.
     * @nullable
     */
  priceRules?: PriceRule[] | null;
  rewardRule?: RewardRuleChanges | null;
  /** @nullable */
  slotPrice?: number | null;
  /**
     * Immutable once the club has a booking, a session or a coach request.
     * @nullable
     */
  timezone?: string | null;
}

export interface UpdateCoachBody {
  /** @nullable */
  bio?: string | null;
  /** @nullable */
  published?: boolean | null;
}

export interface UpdateCourtBody {
  /** @nullable */
  indoor?: boolean | null;
  /** @nullable */
  label?: string | null;
}

export interface UpdateMeBody {
  /** @nullable */
  displayName?: string | null;
  /**
     * @minimum 2
     * @maximum 5.5
     * @nullable
     */
  skill?: number | null;
}

export interface UpdateMemberBody {
  role?: MembershipRole | null;
  /** @nullable */
  suspended?: boolean | null;
}

export interface UpdateOpeningHoursBody {
  confirmed?: boolean;
  /** A weekday that is not listed is closed. */
  openingHours: OpeningHours[];
}

/**
 * An absent field keeps its value.
 */
export interface UpdateSessionBody {
  /** @nullable */
  capacity?: number | null;
  /** @nullable */
  courtIds?: string[] | null;
  date?: LocalDate | null;
  endTime?: LocalTime | null;
  /** @nullable */
  format?: string | null;
  /** @nullable */
  price?: number | null;
  rotation?: Rotation | null;
  /** @nullable */
  skillMax?: number | null;
  /** @nullable */
  skillMin?: number | null;
  startTime?: LocalTime | null;
  /** @nullable */
  title?: string | null;
}

export interface VerifyCodeBody {
  code: string;
  email: string;
}

export type SearchAvailabilityParams = {
  /** Latitude to measure from. Requires `lng`. */
  lat?: number;
  /** Longitude to measure from. Requires `lat`. */
  lng?: number;
  /** The start of a city's name, ignoring case and accents. Overrides `lat` and `lng`. */
  city?: string;
  /** A date in the club's timezone. */
  date: string;
  /**
   * A time of day in the club's timezone, as `HH:MM`. `24:00` is read as `00:00`.
   * @pattern ^\d{1,2}:\d{2}$
   */
  startTime: string;
  /** 30, 60, 90 or 120. */
  minutes: number;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type GetCheckoutQuoteParams = {
  targetType: GetCheckoutQuoteTargetType;
  /** The ID of a booking, a session entry or a coach request. */
  targetId: string;
};

export type GetCheckoutQuoteTargetType = typeof GetCheckoutQuoteTargetType[keyof typeof GetCheckoutQuoteTargetType];


export const GetCheckoutQuoteTargetType = {
  booking: 'booking',
  session: 'session',
  coaching: 'coaching',
} as const;

export type SearchClubsParams = {
  /** Latitude to measure from. Requires `lng`. */
  lat?: number;
  /** Longitude to measure from. Requires `lat`. */
  lng?: number;
  /** The start of a city's name, ignoring case and accents. Overrides `lat` and `lng`. */
  city?: string;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type GetClubParams = {
  /** Latitude to measure `distanceMeters` from. */
  lat?: number;
  /** Longitude to measure `distanceMeters` from. */
  lng?: number;
};

export type GetClubAvailabilityParams = {
  /** A date in the club's timezone. */
  date?: string;
};

export type ListClosuresParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListCoachesParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListDeskEventsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListDeskBalancesParams = {
  /** A settlement that waits for staff: `due` from the player, or `owed` back to the player. */
  settlement: ListDeskBalancesSettlement;
  /** Any part of the player's name. Case and accents are ignored. */
  search?: string;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListDeskBalancesSettlement = typeof ListDeskBalancesSettlement[keyof typeof ListDeskBalancesSettlement];


export const ListDeskBalancesSettlement = {
  due: 'due',
  owed: 'owed',
} as const;

export type ListMembersParams = {
  /** Part of a name, or the start of an email address. Ignores case and accents. */
  search?: string;
  filter?: ListMembersFilter;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMembersFilter = typeof ListMembersFilter[keyof typeof ListMembersFilter];


export const ListMembersFilter = {
  staff: 'staff',
  coaches: 'coaches',
  suspended: 'suspended',
} as const;

export type ListMemberPurchasesParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMemberRewardEntriesParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type GetReportParams = {
  /** The first day. */
  from: LocalDate;
  /** The last day. The range has at most 366 days. */
  to: LocalDate;
};

export type ExportReportParams = {
  /** The first day. */
  from: LocalDate;
  /** The last day. The range has at most 366 days. */
  to: LocalDate;
};

export type ListMyRewardEntriesParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type GetScheduleParams = {
  /** The club's today by default. */
  date?: LocalDate;
};

export type ListClubSessionsParams = {
  /** Only sessions that start on this club-local date. */
  date?: LocalDate;
  /** Only sessions whose range includes this rating. */
  skill?: number;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListCourtAlternativesParams = {
  /** An RFC 3339 instant with any UTC offset. */
  start: string;
  /** An RFC 3339 instant with any UTC offset. */
  end: string;
};

export type ListCourtSlotsParams = {
  /** A date in the club's timezone. */
  date?: string;
};

export type GetCrewParams = {
  /** Limits the standings to the matches played from this instant. */
  since?: RequestTime;
};

export type ListCrewResultsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyBookingsParams = {
  /** `upcoming` is listed earliest first. `past` includes cancelled bookings. */
  scope?: ListMyBookingsScope;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyBookingsScope = typeof ListMyBookingsScope[keyof typeof ListMyBookingsScope];


export const ListMyBookingsScope = {
  upcoming: 'upcoming',
  past: 'past',
} as const;

export type ListMyClubsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListCoachInboxParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyCoachRequestsParams = {
  /** `upcoming` is listed earliest first. `past` includes declined and cancelled requests. */
  scope?: ListMyCoachRequestsScope;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyCoachRequestsScope = typeof ListMyCoachRequestsScope[keyof typeof ListMyCoachRequestsScope];


export const ListMyCoachRequestsScope = {
  upcoming: 'upcoming',
  past: 'past',
} as const;

export type ListMyCrewsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyGamesParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyNotificationsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyReceiptsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMySessionsParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListMyUpcomingParams = {
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

export type SearchSessionsParams = {
  /** Latitude to measure from. Requires `lng`. */
  lat?: number;
  /** Longitude to measure from. Requires `lat`. */
  lng?: number;
  /** The start of a city's name, ignoring case and accents. Overrides `lat` and `lng`. */
  city?: string;
  /** Only sessions that start on this club-local date. */
  date?: LocalDate;
  /** Only sessions whose range includes this rating. */
  skill?: number;
  /**
   * Items per page, 50 by default.
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};

