import type { CourtSearchCriteria } from '@/hooks/apis/booking/useCourtSearch';
import { DateSheet, PickerButton, Row, Stack, TimeSheet } from '@/shared/components';
import { formatTime } from '@/shared/helpers/clubTime';
import { formatRelativeDate, fromCalendarDate } from '@/shared/helpers/dates';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { useNow } from '@/shared/hooks/useNow';

import { DurationChips } from './DurationChips';

type CourtSearchFiltersProps = {
  criteria: CourtSearchCriteria;
  onChange: (criteria: CourtSearchCriteria) => void;
};

export function CourtSearchFilters({ criteria, onChange }: CourtSearchFiltersProps) {
  const today = fromCalendarDate(useNow());
  const dateSheet = useDisclosure();
  const timeSheet = useDisclosure();

  return (
    <Stack gap="sm">
      <Row align="stretch">
        <Stack fill>
          <PickerButton
            label="Day"
            icon="calendar-blank-outline"
            valueText={formatRelativeDate(criteria.date, today)}
            onPress={dateSheet.open}
          />
        </Stack>
        <Stack fill>
          <PickerButton
            label="Start time"
            icon="clock-outline"
            valueText={formatTime(criteria.startTime)}
            onPress={timeSheet.open}
          />
        </Stack>
      </Row>
      <DurationChips
        minutes={criteria.minutes}
        onChange={(minutes) => onChange({ ...criteria, minutes })}
      />
      <DateSheet
        title="Pick a day"
        visible={dateSheet.isOpen}
        value={criteria.date}
        minDate={today}
        onSelect={(date) => onChange({ ...criteria, date })}
        onClose={dateSheet.close}
      />
      <TimeSheet
        title="Start time"
        visible={timeSheet.isOpen}
        value={criteria.startTime}
        onSelect={(startTime) => onChange({ ...criteria, startTime })}
        onClose={timeSheet.close}
      />
    </Stack>
  );
}
