import { getWeekdayName } from '@/shared/helpers/dates';
import { formatCount } from '@/shared/helpers/text';

import type { ErrorBody, ErrorCode } from './generated/api.schemas';
import { getInvalidValueText } from './invalidValueText';

export const UNEXPECTED_ERROR_TEXT = 'Something went wrong. Please try again.';
const NOT_FOUND_TEXT = "We couldn't find that. It may have been removed.";

/** Formats the numeric detail `name` with its unit, such as "4 bookings". */
function formatDetail({ details }: ErrorBody, name: string, unit: string): string {
  return formatCount(Number(details?.[name]), unit);
}

function formatRetryDelay({ details }: ErrorBody): string {
  const seconds = Number(details?.retryAfterSeconds ?? 60);
  if (seconds < 60) {
    return formatCount(seconds, 'second');
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

function describeInvalidCode({ details }: ErrorBody): string {
  const cause = 'That code is wrong or has expired.';
  if (details?.attemptsLeft === 0) return `${cause} Sign-in is paused for 10 minutes.`;
  return details?.attemptsLeft === 1
    ? `${cause} One more wrong code pauses sign-in for 10 minutes.`
    : `${cause} Try again, or ask for a new one.`;
}

/** The user's text for each error code. A code without text is a type error. */
export const ERROR_CODE_TEXT: Record<ErrorCode, string | ((error: ErrorBody) => string)> = {
  // Any request
  // A malformed `id` comes from a truncated link, not from anything the user typed.
  malformed_request: (error) =>
    error.field === 'id' ? NOT_FOUND_TEXT : getInvalidValueText(error),
  unauthenticated: "You've been signed out. Please sign in again.",
  forbidden: "You don't have permission to do that.",
  not_found: NOT_FOUND_TEXT,
  method_not_allowed: UNEXPECTED_ERROR_TEXT,
  invalid_state: 'That has changed since you opened it. Take another look and try again.',
  payload_too_large: "That's too large to send. Choose something smaller.",
  invalid_value: getInvalidValueText,
  rate_limited: (error) => `Too many tries. Try again in ${formatRetryDelay(error)}.`,
  internal: 'Something went wrong on our side. Please try again.',
  unavailable: 'Dinkline is having trouble right now. Try again in a moment.',

  // Accounts
  invalid_code: describeInvalidCode,
  sign_in_locked: (error) => `Too many wrong codes. Try again in ${formatRetryDelay(error)}.`,
  balance_unsettled: 'Settle up with your clubs before you delete your account.',

  // Clubs
  feature_disabled: 'This club has switched that off.',
  member_suspended: 'Your membership at this club is suspended. Please talk to the front desk.',
  last_staff_member: 'A club needs at least one staff member. Add another one first.',
  court_label_taken: 'Another court already has that name.',
  invalid_image: "That file isn't a photo we can use. Choose a JPEG, PNG or WebP image.",
  opening_hours_overlap: ({ details }) =>
    `${getWeekdayName(Number(details?.weekday))}'s hours run past the next day's opening time.`,
  confirmation_required: 'This affects existing bookings, so it needs your confirmation.',

  // Bookings
  slot_taken: 'Someone just took that time. Pick another.',
  slot_in_past: 'That time has already started. Pick a later one.',
  outside_opening_hours: 'The club is closed at that time.',
  outside_booking_window: (error) =>
    `This club takes bookings up to ${formatDetail(error, 'bookingWindowDays', 'day')} ahead.`,
  court_unavailable: "That court isn't available. Pick another.",
  booking_limit_reached: (error) =>
    `You can have ${formatDetail(error, 'maxActiveBookings', 'upcoming booking')} at this club at a time.`,
  slot_alert_limit_reached: (error) =>
    `You can watch ${formatDetail(error, 'max', 'time')} at once. Remove an alert in Bookings first.`,

  // Checkout and cancellation
  hold_expired: ({ details }) =>
    details?.refunded
      ? 'Your hold ran out while you were paying, so the payment is being refunded.'
      : 'Your hold ran out. Nothing was charged.',
  payment_refused: 'Your payment was declined. Nothing was charged, and you can try again.',
  price_changed: 'The total has just changed. Nothing was charged. Check it and try again.',
  payment_in_progress: 'Your payment is still going through. Give it a moment.',
  redemption_over_limit: (error) =>
    `You can use up to ${formatDetail(error, 'max', 'point')} here.`,
  cancel_deadline_passed: "It's too close to the start to cancel.",

  // Sessions
  session_closed: 'This session has ended or was cancelled.',
  already_entered: "You're already in this session. Leave it first to change your party.",
  capacity_below_taken_spots: (error) =>
    `This session already has ${formatDetail(error, 'min', 'player')}, so it needs at least that many spots.`,

  // Queue
  stale_version: 'The queue just changed. Check it and try again.',
  session_has_no_courts: 'Add a court to this session before you start.',
  check_in_not_open: 'Check-in opens an hour before play starts.',
  invalid_group_size: 'A game needs two to four players, guests included.',

  // Coaching
  coach_unavailable: 'The coach already has a lesson at that time.',
  no_free_court: 'No court is free at that time.',

  // Crews
  invalid_score: 'The winner needs at least 11 points and a lead of 2.',
  duplicate_player: "A player can't be on both teams.",
  player_not_in_crew: 'Everyone in the match has to be a member of the crew.',
  invite_code_not_found: 'No crew has that code. Check it, or ask for a new one.',
  crew_full: (error) => `This crew is full at ${formatDetail(error, 'max', 'member')}.`,

  // Reports
  export_too_large: 'That is too many payments for one file. Pick a shorter period.',
};
