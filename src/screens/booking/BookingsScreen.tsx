import { useNavigation } from '@react-navigation/native';

import type { Booking } from '@/api/generated/api.schemas';
import { BookingRow } from '@/components/booking/BookingRow';
import { SlotAlertsSection } from '@/components/booking/SlotAlertsSection';
import { UpcomingBookingCard } from '@/components/booking/UpcomingBookingCard';
import { usePastBookings } from '@/hooks/apis/booking/usePastBookings';
import { useSlotAlerts } from '@/hooks/apis/booking/useSlotAlerts';
import { useUpcomingBookings } from '@/hooks/apis/booking/useUpcomingBookings';
import { useMySessions } from '@/hooks/apis/sessions/useMySessions';
import { Button, EmptyState, UpcomingAndPastList } from '@/shared/components';
import { MySessionsSection } from '@/shared/sessions/MySessionsSection';

const renderPastBooking = (booking: Booking) => <BookingRow booking={booking} />;

export function BookingsScreen() {
  const navigation = useNavigation();
  const upcoming = useUpcomingBookings();
  const past = usePastBookings();
  const alerts = useSlotAlerts();
  const sessions = useMySessions();
  const refetchQueries = () =>
    Promise.all([upcoming, past, alerts, sessions].map((query) => query.refetch()));

  const bookAction = {
    label: 'Book a court',
    requiresNetwork: true,
    onPress: () => navigation.navigate('Tabs', { screen: 'Play', params: { view: 'courts' } }),
  };

  return (
    <UpcomingAndPastList
      upcoming={upcoming}
      past={past}
      renderUpcoming={(booking) => <UpcomingBookingCard booking={booking} />}
      renderPast={renderPastBooking}
      onRefresh={refetchQueries}
      hasOtherItems={Boolean(alerts.data?.length || sessions.data?.length)}
      empty={
        <EmptyState
          title="No bookings yet"
          message="Book a court and it shows up here, with its receipt."
          action={bookAction}
        />
      }
    >
      <MySessionsSection />
      <SlotAlertsSection alerts={alerts.data ?? []} />
      <Button {...bookAction} />
    </UpcomingAndPastList>
  );
}
