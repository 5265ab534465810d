import { useNavigation } from '@react-navigation/native';

import type { Booking } from '@/api/generated/api.schemas';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { Button, Caption, Card, Row } from '@/shared/components';
import { describeCancelDeadline } from '@/shared/payments/refundText';

import { BookingRow } from './BookingRow';
import { createCalendarEvent } from './bookingText';
import { CancelBookingButton } from './CancelBookingButton';

type BookingProps = { booking: Booking };

export function UpcomingBookingCard({ booking }: BookingProps) {
  return (
    <Card>
      <BookingRow flush booking={booking} />
      {booking.status === 'pending' ? (
        <HoldActions booking={booking} />
      ) : (
        <ConfirmedActions booking={booking} />
      )}
    </Card>
  );
}

function HoldActions({ booking }: BookingProps) {
  const navigation = useNavigation();
  const target = { targetType: 'booking', targetId: booking.id } as const;
  return (
    <Row>
      <Button
        fill
        requiresNetwork
        size="small"
        label="Finish checkout"
        onPress={() => navigation.navigate('Checkout', target)}
      />
      <CancelBookingButton fill size="small" variant="outline" label="Release" booking={booking} />
    </Row>
  );
}

function ConfirmedActions({ booking }: BookingProps) {
  const addToCalendar = useAddToCalendar();
  return (
    <>
      <Caption>{describeCancelDeadline(booking, 'booking')}</Caption>
      <Row>
        <Button
          fill
          size="small"
          variant="tonal"
          label="Add to calendar"
          onPress={() => void addToCalendar(createCalendarEvent(booking))}
        />
        <CancelBookingButton fill size="small" variant="outline" label="Cancel" booking={booking} />
      </Row>
    </>
  );
}
