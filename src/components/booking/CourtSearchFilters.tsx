import type { CourtSearchCriteria } from '@/hooks/apis/booking/useCourtSearch';
import { DateSheet, PickerButton, Row, Stack, TimeSheet } from '@/shared/components';
import { formatTime } from '@/shared/helpers/clubTime';
import { formatRelativeDate } from '@/shared/helpers/dates';

import { DurationChips } from './DurationChips';

export type SearchPicker = 'date' | 'time' | null;

type CourtSearchFiltersProps = {
  today: string;
  criteria: CourtSearchCriteria;
  onChange: (criteria: CourtSearchCriteria) => void;
  onPickerChange: (picker: SearchPicker) => void;
};

export function CourtSearchFilters({
  today,
  criteria,
  onChange,
  onPickerChange,
}: CourtSearchFiltersProps) {
  return (
    <Stack gap="sm">
      <Row align="stretch">
        <Stack fill>
          <PickerButton
            label="Day"
            icon="calendar-blank-outline"
            valueText={formatRelativeDate(criteria.date, today)}
            onPress={() => onPickerChange('date')}
          />
        </Stack>
        <Stack fill>
          <PickerButton
            label="Start time"
            icon="clock-outline"
            valueText={formatTime(criteria.startTime)}
            onPress={() => onPickerChange('time')}
          />
        </Stack>
      </Row>
      <DurationChips
        minutes={criteria.minutes}
        onChange={(minutes) => onChange({ ...criteria, minutes })}
      />
    </Stack>
  );
}

/** Render it outside the results list: a list nested in another does not scroll by itself. */
export function CourtSearchPickers(props: CourtSearchFiltersProps & { picker: SearchPicker }) {
  const { today, criteria, picker, onChange } = props;
  const closePicker = () => props.onPickerChange(null);

  return (
    <>
      <DateSheet
        title="Pick a day"
        visible={picker === 'date'}
        value={criteria.date}
        minDate={today}
        onSelect={(date) => onChange({ ...criteria, date })}
        onClose={closePicker}
      />
      <TimeSheet
        title="Start time"
        visible={picker === 'time'}
        value={criteria.startTime}
        onSelect={(startTime) => onChange({ ...criteria, startTime })}
        onClose={closePicker}
      />
    </>
  );
}
