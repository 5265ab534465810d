import { useNavigation } from '@react-navigation/native';

import type { Club } from '@/api/generated/api.schemas';
import { ScheduleDay } from '@/components/schedule/ScheduleDay';
import { useSchedule } from '@/hooks/apis/schedule/useSchedule';
import type { ScreenProps } from '@/navigation/types';
import {
  DateSheet,
  DateStrip,
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  ScrollContent,
} from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { addDaysToDate, listDates } from '@/shared/helpers/dates';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

const TITLE = 'Schedule';
const PAST_DAY_COUNT = 7;
const STRIP_DAY_COUNT = 35;

type ClubScheduleProps = { club: Club; date: string; onDateChange: (date: string) => void };

export function ScheduleScreen({ navigation, route }: ScreenProps<'ConsoleSchedule'>) {
  const { clubId, date } = route.params;
  return (
    <StaffClubLoader clubId={clubId} title={TITLE}>
      {(club) => (
        <ClubSchedule
          club={club}
          date={date ?? club.today}
          onDateChange={(newDate) => navigation.setParams({ date: newDate })}
        />
      )}
    </StaffClubLoader>
  );
}

/** The weeks around today, or around `date` when it is outside them. */
function listStripDates(today: string, date: string): string[] {
  const listDatesAround = (anchorDate: string) =>
    listDates(addDaysToDate(anchorDate, -PAST_DAY_COUNT), STRIP_DAY_COUNT);
  return listDatesAround(listDatesAround(today).includes(date) ? today : date);
}

function ClubSchedule({ club, date, onDateChange }: ClubScheduleProps) {
  const navigation = useNavigation();
  const query = useSchedule(club.id, date);
  const datePicker = useDisclosure();
  const params = { clubId: club.id };
  const schedule = query.data;

  const headerButtons = (
    <>
      <IconButton
        icon="weather-pouring"
        label="Closures"
        onPress={() => navigation.navigate('Closures', params)}
      />
      <IconButton icon="calendar-month" label="Pick a date" onPress={datePicker.open} />
    </>
  );
  const closedState = (
    <EmptyState
      title="Nothing to book on this day"
      message="The club has no opening hours on this weekday, or no active court."
      action={{
        label: 'Courts and hours',
        onPress: () => navigation.navigate('ConsoleSetup', params),
      }}
    />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={club.name}
      query={query}
      scroll={false}
      trailing={headerButtons}
      pinned={
        <DateStrip dates={listStripDates(club.today, date)} value={date} onChange={onDateChange} />
      }
    >
      {schedule && schedule.slots.length > 0 && schedule.courts.length > 0 ? (
        <ScheduleDay key={date} clubId={club.id} schedule={schedule} onRefresh={query.refetch} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {schedule ? closedState : <QueryFallback query={query} />}
        </ScrollContent>
      )}
      <DateSheet
        title="Pick a date"
        visible={datePicker.isOpen}
        value={date}
        onSelect={onDateChange}
        onClose={datePicker.close}
      />
    </Screen>
  );
}
