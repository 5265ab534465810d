import { DeskBookingForm } from '@/components/schedule/DeskBookingForm';
import { useSchedule } from '@/hooks/apis/schedule/useSchedule';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';

export function DeskBookingScreen({ route }: ScreenProps<'DeskBooking'>) {
  const { clubId, date, ...range } = route.params;
  return (
    <ScreenLoader query={useSchedule(clubId, date)} title="Book a court">
      {(schedule) => <DeskBookingForm {...{ clubId, schedule, range }} />}
    </ScreenLoader>
  );
}
