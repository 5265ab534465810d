import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '@/constants/layout';
import { fromCalendarDate, toCalendarDate } from '@/shared/helpers/dates';
import { playSelectionHaptic } from '@/shared/helpers/haptics';

import { BottomSheet, type SheetProps } from './BottomSheet';

registerTranslation('en', en);

/** Fits the month header and six weeks. */
const CALENDAR_HEIGHT = 430;

export type DateBounds = { minDate?: string; maxDate?: string };

type DateSheetProps = SheetProps &
  DateBounds & {
    value: string | undefined;
    /** Called after `onClose`, with a date such as "2027-06-04". */
    onSelect: (date: string) => void;
  };

const toOptionalCalendarDate = (date?: string) => (date ? toCalendarDate(date) : undefined);

export function DateSheet({ value, minDate, maxDate, onSelect, ...sheetProps }: DateSheetProps) {
  const selectDate = ({ date }: { date?: Date }) => {
    playSelectionHaptic();
    sheetProps.onClose();
    if (date) onSelect(fromCalendarDate(date));
  };

  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale="en"
          date={toOptionalCalendarDate(value)}
          validRange={{
            startDate: toOptionalCalendarDate(minDate),
            endDate: toOptionalCalendarDate(maxDate),
          }}
          onChange={selectDate}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -spacing.lg },
});
