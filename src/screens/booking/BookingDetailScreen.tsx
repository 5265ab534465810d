import { BookingActionBar } from '@/components/booking/BookingActionBar';
import { BookingDetails } from '@/components/booking/BookingDetails';
import { BookingStatusTag } from '@/components/booking/BookingStatusTag';
import { CancelBookingButton } from '@/components/booking/CancelBookingButton';
import { useBooking } from '@/hooks/apis/booking/useBooking';
import { useClub } from '@/hooks/apis/clubs/useClub';
import type { ScreenProps } from '@/navigation/types';
import { Caption, ClubImage, Row, Screen, ScreenLoader, Stack, Text } from '@/shared/components';
import { describeCancelDeadline } from '@/shared/payments/refundText';

const BANNER_HEIGHT = 132;

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const query = useBooking(route.params.bookingId);

  return (
    <ScreenLoader query={query} title="Booking">
      {(booking) => (
        <Screen title="Booking" query={query} footer={<BookingActionBar booking={booking} />}>
          <BookingBanner clubId={booking.clubId} />
          <Row>
            <Stack fill>
              <Text role="heading" variant="headline">
                {booking.courtLabel}
              </Text>
            </Stack>
            <BookingStatusTag booking={booking} />
          </Row>
          <BookingDetails booking={booking} />
          {booking.upcoming && booking.receipt && (
            <Caption align="center">{describeCancelDeadline(booking, 'booking')}</Caption>
          )}
          {booking.upcoming && (
            <CancelBookingButton
              booking={booking}
              variant="destructiveText"
              size="small"
              label={booking.receipt ? 'Cancel booking' : 'Release this court'}
            />
          )}
        </Screen>
      )}
    </ScreenLoader>
  );
}

function BookingBanner({ clubId }: { clubId: string }) {
  const photoUrl = useClub(clubId).data?.photoUrl;
  return (
    <ClubImage
      variant="banner"
      clubId={clubId}
      photoUrl={photoUrl}
      style={{ height: BANNER_HEIGHT }}
    />
  );
}
