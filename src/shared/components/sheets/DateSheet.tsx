import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { fromCalendarDate, toCalendarDate } from '@/shared/helpers/dates';

import type { SheetProps } from './BottomSheet';

registerTranslation('en', en);

export type DateBounds = { minDate?: string; maxDate?: string };

type DateSheetProps = SheetProps &
  DateBounds & {
    value: string | undefined;
    /** Called after `onClose`, with a date such as "2027-06-04". */
    onSelect: (date: string) => void;
  };

const toOptionalCalendarDate = (date?: string) => (date ? toCalendarDate(date) : undefined);

export function DateSheet(props: DateSheetProps) {
  if (!props.visible) return null;

  const selectDate = ({ date }: { date?: Date }) => {
    props.onClose();
    if (date) props.onSelect(fromCalendarDate(date));
  };

  return (
    <DatePickerModal
      visible
      mode="single"
      locale="en"
      label={props.title}
      date={toOptionalCalendarDate(props.value)}
      validRange={{
        startDate: toOptionalCalendarDate(props.minDate),
        endDate: toOptionalCalendarDate(props.maxDate),
      }}
      onDismiss={props.onClose}
      onConfirm={selectDate}
    />
  );
}
