import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import { SettingsForm } from '@/components/console/SettingsForm';
import type { ScreenProps } from '@/navigation/types';
import { IntegerField } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { createIntegerSchema } from '@/shared/helpers/schemas';
import { useZodForm } from '@/shared/hooks/useZodForm';

const limitsSchema = z.object({
  bookingWindowDays: createIntegerSchema(0, 365),
  maxActiveBookings: createIntegerSchema(1, 1000),
  cancelHours: createIntegerSchema(0, 720),
});

const TITLE = 'Booking limits';

export function LimitsScreen({ route }: ScreenProps<'ConsoleLimits'>) {
  return (
    <StaffClubLoader waitForRefresh clubId={route.params.clubId} title={TITLE}>
      {(club) => <LimitsForm club={club} />}
    </StaffClubLoader>
  );
}

function LimitsForm({ club }: { club: Club }) {
  const form = useZodForm(limitsSchema, {
    bookingWindowDays: String(club.bookingWindowDays),
    maxActiveBookings: String(club.maxActiveBookings),
    cancelHours: String(club.cancelHours),
  });

  return (
    <SettingsForm club={club} title={TITLE} form={form}>
      <IntegerField
        control={form.control}
        name="bookingWindowDays"
        label="Booking window"
        suffix="days ahead"
        hint="How far ahead players can book. Enter 0 for today only."
      />
      <IntegerField
        control={form.control}
        name="maxActiveBookings"
        label="Upcoming bookings"
        suffix="per player"
        hint="How many courts one player can have booked at a time."
      />
      <IntegerField
        control={form.control}
        name="cancelHours"
        label="Free cancellation"
        suffix="hours before"
        hint="After this, only staff can cancel. Existing bookings keep their deadline."
      />
    </SettingsForm>
  );
}
