import { StackActions, useNavigation } from '@react-navigation/native';

import type { Booking, Rebooking } from '@/api/generated/api.schemas';
import { useUpcomingBookings } from '@/hooks/apis/booking/useUpcomingBookings';
import { SlotConflictSheet } from '@/shared/booking/AlternativesSheet';
import { useHoldCourt } from '@/shared/booking/useHoldCourt';
import { ActionBar } from '@/shared/components';
import { overlapsCourtRange } from '@/shared/courtGrid/model';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatDate } from '@/shared/helpers/dates';
import { joinDetails } from '@/shared/helpers/text';

import { formatBookingAmount } from './bookingText';

/** Resumes a hold's checkout, or books the same court and time in a coming week. */
export function BookingActionBar({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { id, clubId, rebooking } = booking;

  if (booking.status === 'pending') {
    const onPress = () => navigation.navigate('Checkout', { targetType: 'booking', targetId: id });
    return (
      <ActionBar
        title={formatBookingAmount(booking)}
        subtitle="Not booked yet"
        action={{ label: 'Finish checkout', requiresNetwork: true, onPress }}
      />
    );
  }
  if (rebooking === null || booking.receipt === null) {
    const onPress = () => navigation.navigate('CourtAvailability', { clubId });
    return <ActionBar action={{ label: 'Book another time', requiresNetwork: true, onPress }} />;
  }
  return <RebookingBar booking={booking} rebooking={rebooking} />;
}

function RebookingBar({ booking, rebooking }: { booking: Booking; rebooking: Rebooking }) {
  const navigation = useNavigation();
  const hold = useHoldCourt();
  const time = { clubId: booking.clubId, courtId: booking.courtId, ...rebooking };
  const ownBooking = useUpcomingBookings().data?.find(
    (upcoming) => upcoming.status === 'confirmed' && overlapsCourtRange(upcoming, time),
  );

  if (ownBooking) {
    const onPress = () =>
      navigation.dispatch(StackActions.push('BookingDetail', { bookingId: ownBooking.id }));
    return (
      <ActionBar
        title={formatDate(ownBooking.start)}
        subtitle="Already booked"
        action={{ label: 'View booking', variant: 'tonal', onPress }}
      />
    );
  }
  return (
    <>
      <ActionBar
        title={formatDate(time.start)}
        subtitle={joinDetails(booking.courtLabel, formatClubTimeRange(time.start, time.end))}
        action={{
          label: 'Book again',
          requiresNetwork: true,
          loading: hold.isPending,
          onPress: () => hold.holdCourt(time),
        }}
      />
      <SlotConflictSheet hold={hold} />
    </>
  );
}
