import { useState } from 'react';

import type { ClubAvailability } from '@/api/generated/api.schemas';
import { AvailabilityDay } from '@/components/booking/AvailabilityDay';
import { hasBookableSlots, NoSlotsState } from '@/components/booking/NoSlotsState';
import { useAvailability } from '@/hooks/apis/booking/useAvailability';
import type { ScreenProps } from '@/navigation/types';
import {
  DateSheet,
  DateStrip,
  IconButton,
  QueryFallback,
  Screen,
  ScrollContent,
} from '@/shared/components';
import { countDaysBetween, listDates } from '@/shared/helpers/dates';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

type ClubInfo = Pick<ClubAvailability, 'clubName' | 'date' | 'firstDate' | 'lastDate'>;

export function CourtAvailabilityScreen({ route, navigation }: ScreenProps<'CourtAvailability'>) {
  const { clubId, date, time } = route.params;
  const query = useAvailability(clubId, date);
  const club = useLastDefined<ClubInfo>(query.data);
  const datePicker = useDisclosure();
  const selectDate = (newDate: string) => navigation.setParams({ date: newDate });

  // Offline, the placeholder of another date would never be replaced.
  const isUnavailable = query.isPlaceholderData && query.fetchStatus === 'paused';
  const availability = isUnavailable ? undefined : query.data;
  const hasGrid = availability !== undefined && hasBookableSlots(availability);

  return (
    <Screen
      title="Book a court"
      subtitle={club?.clubName}
      query={query}
      scroll={false}
      trailing={
        club && <IconButton icon="calendar-month" label="Pick a date" onPress={datePicker.open} />
      }
      pinned={
        club && (
          <DateStrip
            dates={listDates(club.firstDate, countDaysBetween(club.firstDate, club.lastDate) + 1)}
            value={date ?? club.date}
            onChange={selectDate}
          />
        )
      }
    >
      {hasGrid ? (
        <AvailabilityDay
          clubId={clubId}
          availability={availability}
          initialTime={time}
          stale={query.isPlaceholderData}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {availability && !query.isPlaceholderData ? (
            <NoSlotsState availability={availability} onDateChange={selectDate} />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollContent>
      )}
      <DateSheet
        title="Pick a date"
        visible={datePicker.isOpen}
        value={date ?? club?.date}
        minDate={club?.firstDate}
        maxDate={club?.lastDate}
        onSelect={selectDate}
        onClose={datePicker.close}
      />
    </Screen>
  );
}

/** Keeps the header and date strip on screen when one date fails to load. */
function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
