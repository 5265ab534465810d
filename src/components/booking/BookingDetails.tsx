import { useNavigation } from '@react-navigation/native';

import type { Booking } from '@/api/generated/api.schemas';
import { ListCard, ListRow } from '@/shared/components';
import { describeCourtSetting } from '@/shared/courtGrid/model';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatLongDate } from '@/shared/helpers/dates';
import { countMinutesBetween, formatDuration } from '@/shared/helpers/duration';
import { joinDetails } from '@/shared/helpers/text';
import { getSettlementTag } from '@/shared/payments/SettlementTag';
import { AddToCalendarRow } from '@/shared/systemActions/AddToCalendarRow';
import { DirectionsRow } from '@/shared/systemActions/DirectionsRow';

import { createCalendarEvent, formatBookingAmount } from './bookingText';

export function BookingDetails({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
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
      <DirectionsRow
        name={clubName}
        address={booking.clubAddress}
        lat={booking.clubLat}
        lng={booking.clubLng}
      />
      {booking.upcoming && booking.status === 'confirmed' && (
        <AddToCalendarRow event={createCalendarEvent(booking)} />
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
