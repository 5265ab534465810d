import { useNavigation } from '@react-navigation/native';

import type { Booking } from '@/api/generated/api.schemas';
import { LostTimeSheet } from '@/shared/booking/AlternativesSheet';
import { useHoldCourt } from '@/shared/booking/useHoldCourt';
import { ActionBar } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatDate } from '@/shared/helpers/dates';
import { joinDetails } from '@/shared/helpers/text';

import { formatBookingAmount } from './bookingText';

/** Resumes a hold's checkout, or books the same court and time in a coming week. */
export function BookingActionBar({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const hold = useHoldCourt();
  const { id, clubId, courtId, rebooking } = booking;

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
  return (
    <>
      <ActionBar
        title={formatDate(rebooking.start)}
        subtitle={joinDetails(
          booking.courtLabel,
          formatClubTimeRange(rebooking.start, rebooking.end),
        )}
        action={{
          label: 'Book again',
          requiresNetwork: true,
          loading: hold.isPending,
          onPress: () => hold.holdCourt({ clubId, courtId, ...rebooking }),
        }}
      />
      <LostTimeSheet hold={hold} />
    </>
  );
}
