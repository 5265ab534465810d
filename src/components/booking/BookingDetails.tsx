import { useNavigation } from '@react-navigation/native';

import type { Booking } from '@/api/generated/api.schemas';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { ListCard, ListRow } from '@/shared/components';
import { describeCourtSetting } from '@/shared/courtGrid/model';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatLongDate } from '@/shared/helpers/dates';
import { countMinutesBetween, formatDuration } from '@/shared/helpers/duration';
import { joinDetails } from '@/shared/helpers/text';
import { getSettlementTag } from '@/shared/payments/SettlementTag';

import { createCalendarEvent, formatBookingAmount } from './bookingText';

export function BookingDetails({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const openDirections = useOpenDirections();
  const { start, end, receipt, clubId, clubName } = booking;

  return (
    <ListCard>
      <ListRow
        icon="clock-outline"
        title={formatLongDate(start)}
        subtitle={joinDetails(
          formatClubTimeRange(start, end),
          formatDuration(countMinutesBetween(start, end)),
        )}
      />
      <ListRow
        icon="tennis-ball"
        title={clubName}
        subtitle={`${describeCourtSetting(booking)} court`}
        onPress={() => navigation.navigate('ClubDetail', { clubId })}
      />
      <ListRow
        icon="directions"
        title="Directions"
        subtitle={booking.clubAddress}
        onPress={() =>
          void openDirections({ name: clubName, lat: booking.clubLat, lng: booking.clubLng })
        }
      />
      {booking.upcoming && booking.status === 'confirmed' && (
        <ListRow
          icon="calendar-plus"
          title="Add to calendar"
          onPress={() => void addToCalendar(createCalendarEvent(booking))}
        />
      )}
      {receipt && (
        <ListRow
          icon="receipt-text-outline"
          title="Receipt"
          subtitle={joinDetails(
            formatBookingAmount(booking),
            receipt.total > 0 && getSettlementTag(receipt).label,
          )}
          onPress={() => navigation.navigate('ReceiptDetail', { receiptId: receipt.id })}
        />
      )}
    </ListCard>
  );
}
