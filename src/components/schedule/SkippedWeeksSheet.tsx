import { View } from 'react-native';

import type { DeskBookingResult } from '@/api/generated/api.schemas';
import { BottomSheet, Button, DateTile, ListRow } from '@/shared/components';
import { formatClubDateTime } from '@/shared/helpers/clubTime';
import { formatCount } from '@/shared/helpers/text';

export function SkippedWeeksSheet({
  result,
  onClose,
}: {
  result: DeskBookingResult;
  onClose: () => void;
}) {
  return (
    <BottomSheet
      visible
      title={`Booked for ${formatCount(result.bookingIds.length, 'week')}`}
      subtitle={`${formatCount(result.conflicts.length, 'week')} could not be booked`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        {result.conflicts.map((start) => (
          <ListRow
            key={start}
            leading={<DateTile date={start} caption="month" />}
            title={formatClubDateTime(start)}
            subtitle="The court is taken or closed"
          />
        ))}
      </View>
    </BottomSheet>
  );
}
