import { useNavigation } from '@react-navigation/native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { ListCard, ListRow } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatLongDate } from '@/shared/helpers/dates';
import { formatDuration } from '@/shared/helpers/duration';
import { formatPrice } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';
import { AddToCalendarRow } from '@/shared/systemActions/AddToCalendarRow';

import { getOtherFirstName } from './requestText';

export function RequestDetails({ request }: { request: CoachRequest }) {
  const navigation = useNavigation();
  const { start, end, clubId, clubAddress, receiptId } = request;
  const calendarEvent = {
    title: `Lesson with ${getOtherFirstName(request)} at ${request.clubName}`,
    start,
    end,
    location: clubAddress,
  };

  return (
    <ListCard>
      <ListRow
        icon="clock-outline"
        title={formatLongDate(start)}
        subtitle={joinDetails(formatClubTimeRange(start, end), formatDuration(request.minutes))}
      />
      <ListRow
        icon="tennis-ball"
        title={request.clubName}
        subtitle={joinDetails(request.courtLabel, clubAddress)}
        onPress={() => navigation.navigate('ClubDetail', { clubId })}
      />
      {receiptId ? (
        <ListRow
          icon="receipt-text-outline"
          title="Receipt"
          onPress={() => navigation.navigate('ReceiptDetail', { receiptId })}
        />
      ) : (
        <ListRow
          icon="tag-outline"
          title={formatPrice(request.price, request.currency)}
          subtitle="Court included"
        />
      )}
      {request.note !== '' && (
        <ListRow icon="message-text-outline" title="Note" subtitle={request.note} />
      )}
      {request.status === 'paid' && <AddToCalendarRow event={calendarEvent} />}
    </ListCard>
  );
}
