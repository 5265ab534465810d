import type { Booking } from '@/api/generated/api.schemas';
import type { CalendarEvent } from '@/services/types';
import { formatTotal } from '@/shared/helpers/money';

/** The amount charged, or the price until checkout. */
export function formatBookingAmount({ receipt, price, currency }: Booking): string {
  return formatTotal(receipt?.total ?? price, currency);
}

export function createCalendarEvent(booking: Booking): CalendarEvent {
  const { courtLabel, clubName, clubAddress, start, end } = booking;
  return { title: `${courtLabel} at ${clubName}`, start, end, location: clubAddress };
}
