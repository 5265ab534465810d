import type { Booking, BookingReceipt } from '@/api/generated/api.schemas';
import type { CalendarEvent } from '@/services/types';
import { formatClubDateTime } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { formatCount } from '@/shared/helpers/text';

/** The amount charged, or the price until checkout. */
export function formatBookingAmount({ receipt, price, currency }: Booking): string {
  const amount = receipt?.total ?? price;
  return amount === 0 ? 'Free' : formatMoney(amount, currency);
}

export function describeCancellation({ canCancel, cancelDeadline }: Booking): string {
  return canCancel
    ? `Free cancellation until ${formatClubDateTime(cancelDeadline)}`
    : "It's too late to cancel this booking.";
}

function describeRefundedMoney(receipt: BookingReceipt, currency: string): string {
  if (receipt.total === 0 || receipt.settlement !== 'collected') {
    return "You haven't paid anything, and you won't owe anything.";
  }
  const amount = formatMoney(receipt.total, currency);
  return receipt.settlementMode === 'atClub'
    ? `You'll get ${amount} back at the club's front desk.`
    : `You'll get ${amount} back.`;
}

/** What a cancellation does to the money and points of a confirmed booking. */
export function describeRefund(receipt: BookingReceipt, currency: string): string {
  const { redeemedPoints, earnedPoints, settlement } = receipt;
  return [
    describeRefundedMoney(receipt, currency),
    redeemedPoints > 0 && `We'll return the ${formatCount(redeemedPoints, 'point')} you used.`,
    earnedPoints > 0 &&
      settlement === 'collected' &&
      `We'll take back the ${formatCount(earnedPoints, 'point')} you earned.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function createCalendarEvent(booking: Booking): CalendarEvent {
  const { courtLabel, clubName, clubAddress, start, end } = booking;
  return { title: `${courtLabel} at ${clubName}`, start, end, location: clubAddress };
}
