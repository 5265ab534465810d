import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { DeskBookingResult, Schedule } from '@/api/generated/api.schemas';
import { useCreateDeskBooking } from '@/hooks/apis/schedule/useCreateDeskBooking';
import {
  ActionBar,
  ChipField,
  Field,
  FormScreen,
  SelectField,
  TextField,
} from '@/shared/components';
import { type CourtRange, sumSlotPrices } from '@/shared/courtGrid/model';
import { formatClubDateTimeRange } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '@/shared/helpers/schemas';
import { formatCount } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { listRepeatOptions } from '@/shared/helpers/weeklyRepeat';
import { useZodForm } from '@/shared/hooks/useZodForm';

import { MemberPicker } from './MemberPicker';
import { SkippedWeeksSheet } from './SkippedWeeksSheet';

const CUSTOMER_OPTIONS = [
  { value: 'member', label: 'A member' },
  { value: 'guest', label: 'A caller' },
];

const bookingSchema = z
  .object({
    customer: z.enum(['member', 'guest']),
    userId: z.string(),
    guestName: createOptionalTextSchema(MAX_NAME_LENGTH),
    weekCount: z.number(),
  })
  .refine(({ customer, userId }) => customer !== 'member' || userId !== '', {
    path: ['userId'],
    error: 'Pick a member.',
  })
  .refine(({ customer, guestName }) => customer !== 'guest' || guestName !== '', {
    path: ['guestName'],
    error: "Enter the caller's name.",
  })
  .transform(({ customer, userId, guestName, weekCount }) =>
    customer === 'member' ? { userId, weekCount } : { guestName, weekCount },
  );

type DeskBookingFormProps = { clubId: string; schedule: Schedule; range: CourtRange };

export function DeskBookingForm({ clubId, schedule, range }: DeskBookingFormProps) {
  const navigation = useNavigation();
  const booking = useCreateDeskBooking(clubId);
  const { control, handleSubmit, formState } = useZodForm(bookingSchema, {
    customer: 'member',
    userId: '',
    guestName: '',
    weekCount: 1,
  });
  const [customer, weekCount] = useWatch({ control, name: ['customer', 'weekCount'] });
  const member = useController({ control, name: 'userId' });
  const price = sumSlotPrices(schedule.slots, range);

  function handleBooked({ bookingIds, conflicts }: DeskBookingResult) {
    if (conflicts.length > 0) return;
    showSuccessToast(
      bookingIds.length === 1
        ? 'Court booked'
        : `Booked for ${formatCount(bookingIds.length, 'week')}`,
    );
    navigation.goBack();
  }

  const footer = (
    <ActionBar
      title={`${formatMoney(price, schedule.currency)}${weekCount > 1 ? ' a week' : ''}`}
      subtitle="Due at the club"
      action={{
        label: 'Book court',
        requiresNetwork: true,
        loading: booking.isPending,
        onPress: handleSubmit((values) =>
          booking.mutate({ ...range, ...values }, { onSuccess: handleBooked }),
        ),
      }}
    />
  );

  return (
    <FormScreen
      title={`Book ${schedule.courts.find(({ id }) => id === range.courtId)?.label ?? 'a court'}`}
      subtitle={formatClubDateTimeRange(range.start, range.end)}
      isDirty={formState.isDirty}
      mutation={booking}
      footer={footer}
    >
      <ChipField
        control={control}
        name="customer"
        label="Who is it for?"
        layout="fill"
        options={CUSTOMER_OPTIONS}
      />
      {customer === 'member' ? (
        <Field hideLabel label="Member" error={member.fieldState.error?.message}>
          <MemberPicker
            clubId={clubId}
            value={member.field.value}
            onChange={member.field.onChange}
          />
        </Field>
      ) : (
        <TextField
          control={control}
          name="guestName"
          label="Caller's name"
          autoCapitalize="words"
          hint="They don't need an account."
        />
      )}
      <SelectField
        control={control}
        name="weekCount"
        label="Repeat"
        options={listRepeatOptions(schedule.date)}
      />
      {booking.data && booking.data.conflicts.length > 0 && (
        <SkippedWeeksSheet result={booking.data} onClose={navigation.goBack} />
      )}
    </FormScreen>
  );
}
