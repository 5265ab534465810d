import { useNavigation } from '@react-navigation/native';

import type { Booking } from '@/api/generated/api.schemas';
import { DateTile, ListRow } from '@/shared/components';
import { formatClubTimeRange, getClubToday } from '@/shared/helpers/clubTime';
import { countDaysBetween } from '@/shared/helpers/dates';
import { joinDetails } from '@/shared/helpers/text';

import { BookingStatusTag } from './BookingStatusTag';
import { formatBookingAmount } from './bookingText';

const DAYS_PER_WEEK = 7;

export function BookingRow({ booking, flush }: { booking: Booking; flush?: boolean }) {
  const navigation = useNavigation();
  const { id, start, end, upcoming, receipt } = booking;
  const daysAhead = countDaysBetween(getClubToday(start), start);
  const isThisWeek = upcoming && daysAhead < DAYS_PER_WEEK;
  const isSettled = !upcoming && receipt?.settlement === 'collected';

  return (
    <ListRow
      flush={flush}
      leading={<DateTile date={start} caption={isThisWeek ? 'weekday' : 'month'} />}
      title={joinDetails(booking.courtLabel, booking.clubName)}
      subtitle={joinDetails(formatClubTimeRange(start, end), formatBookingAmount(booking))}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
    >
      {!isSettled && <BookingStatusTag booking={booking} />}
    </ListRow>
  );
}
