import { View } from 'react-native';
import { z } from 'zod';

import { getApiError } from '@/api/errorText';
import { BottomSheet, Button, DateTile, ListRow, Text } from '@/shared/components';
import { formatClubDateTime } from '@/shared/helpers/clubTime';
import { formatCount, formatNameList } from '@/shared/helpers/text';

const conflictReportSchema = z.object({
  conflicts: z.array(z.object({ start: z.string(), courtLabels: z.array(z.string()) })),
  availableCount: z.number(),
});

type ConflictReport = z.output<typeof conflictReportSchema>;

/** Returns the dates on which a court is taken, if that is why saving a session failed. */
export function getConflictReport(error: unknown): ConflictReport | undefined {
  return conflictReportSchema.safeParse(getApiError(error)?.details).data;
}

type ConflictSheetProps = {
  report: ConflictReport;
  onSkipConflicts: () => void;
  onClose: () => void;
};

export function ConflictSheet({ report, onSkipConflicts, onClose }: ConflictSheetProps) {
  const { conflicts, availableCount } = report;
  const canSkip = availableCount > 0;
  return (
    <BottomSheet
      visible
      title="Some courts are taken"
      onClose={onClose}
      footer={
        <>
          {canSkip && (
            <Button
              requiresNetwork
              label={`Create the other ${availableCount === 1 ? 'week' : formatCount(availableCount, 'week')}`}
              onPress={onSkipConflicts}
            />
          )}
          <Button
            label="Change courts or time"
            variant={canSkip ? 'outline' : 'primary'}
            onPress={onClose}
          />
        </>
      }
    >
      <Text variant="bodyLarge" color="textSecondary">
        Nothing has been saved yet, and existing bookings stay as they are.
      </Text>
      <View>
        {conflicts.map(({ start, courtLabels }) => (
          <ListRow
            key={start}
            leading={<DateTile date={start} caption="month" />}
            title={formatClubDateTime(start)}
            subtitle={`${formatNameList(courtLabels)} ${courtLabels.length === 1 ? 'is' : 'are'} taken`}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
