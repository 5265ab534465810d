import { useNavigation } from '@react-navigation/native';

import { BookingRow } from '@/components/booking/BookingRow';
import { SlotAlertsSection } from '@/components/booking/SlotAlertsSection';
import { UpcomingBookingCard } from '@/components/booking/UpcomingBookingCard';
import { usePastBookings } from '@/hooks/apis/booking/usePastBookings';
import { useSlotAlerts } from '@/hooks/apis/booking/useSlotAlerts';
import { useUpcomingBookings } from '@/hooks/apis/booking/useUpcomingBookings';
import { useMySessions } from '@/hooks/apis/sessions/useMySessions';
import {
  Button,
  EmptyState,
  PagedList,
  QueryFallback,
  ScrollContent,
  SectionLabel,
} from '@/shared/components';
import { MySessionsSection } from '@/shared/sessions/MySessionsSection';

export function BookingsScreen() {
  const navigation = useNavigation();
  const upcoming = useUpcomingBookings();
  const past = usePastBookings();
  const alerts = useSlotAlerts();
  const sessions = useMySessions();
  const refresh = () =>
    Promise.all([upcoming, past, alerts, sessions].map((query) => query.refetch()));

  if (upcoming.data === undefined) {
    return (
      <ScrollContent>
        <QueryFallback query={{ ...upcoming, refetch: refresh }} />
      </ScrollContent>
    );
  }

  const bookAction = {
    label: 'Book a court',
    requiresNetwork: true,
    onPress: () => navigation.navigate('Tabs', { screen: 'Play', params: { view: 'courts' } }),
  };
  const lists = [upcoming.data, past.data?.pages[0]?.items, alerts.data, sessions.data];
  const isEmpty = lists.every((items) => !items?.length);
  const header = (
    <>
      {upcoming.data.length > 0 && <SectionLabel title="Upcoming" />}
      {upcoming.data.map((booking) => (
        <UpcomingBookingCard key={booking.id} booking={booking} />
      ))}
      <MySessionsSection />
      <SlotAlertsSection alerts={alerts.data ?? []} />
      <Button {...bookAction} />
    </>
  );
  const emptyState = (
    <EmptyState
      title="No bookings yet"
      message="Book a court and it shows up here, with its receipt."
      action={bookAction}
    />
  );

  return (
    <PagedList
      query={past}
      header={!isEmpty && header}
      getKey={({ id }) => id}
      getSectionLabel={() => 'Past'}
      renderItem={(booking) => <BookingRow booking={booking} />}
      empty={isEmpty ? emptyState : undefined}
      onRefresh={refresh}
    />
  );
}
