import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import type { Club } from '@/api/generated/api.schemas';
import { createClubSchema } from '@/components/clubs/createClubSchema';
import { useCreateClub } from '@/hooks/apis/clubs/useCreateClub';
import type { ScreenProps } from '@/navigation/types';
import { ClubDetailsFields } from '@/shared/clubForm/ClubDetailsFields';
import { ClubRegionFields } from '@/shared/clubForm/ClubRegionFields';
import { DEFAULT_HOURS, OpeningHoursFields } from '@/shared/clubForm/OpeningHoursFields';
import { MAX_COURT_COUNT } from '@/shared/clubForm/schemas';
import { ActionBar, Divider, FormScreen, MoneyField, StepperField } from '@/shared/components';
import { WEEKDAYS } from '@/shared/helpers/dates';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

function getDefaultValues() {
  return {
    name: '',
    address: '',
    city: '',
    coordinates: '',
    timezone: getCalendars()[0]?.timeZone ?? '',
    currency: getLocales()[0]?.currencyCode ?? 'USD',
    courtCount: 4,
    slotPrice: '',
    openingHours: [{ weekdays: WEEKDAYS, ...DEFAULT_HOURS }],
  };
}

export function CreateClubScreen({ navigation }: ScreenProps<'CreateClub'>) {
  const dispatch = useAppDispatch();
  const [id] = useState(randomUUID);
  const createClub = useCreateClub();
  const form = useZodForm(createClubSchema, getDefaultValues());
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  const openClub = (club: Club) => {
    dispatch(preferencesChanged({ consoleClubId: club.id }));
    showSuccessToast('Your club is open for bookings', 'Manage it from the Console tab.');
    navigation.replace('ClubDetail', { clubId: club.id });
  };
  const submitForm = form.handleSubmit(({ coordinates, ...values }) =>
    createClub.mutate({ id, ...coordinates, ...values }, { onSuccess: openClub }),
  );

  return (
    <FormScreen
      title="Create a club"
      subtitle="You'll be its first staff member"
      isDirty={form.formState.isDirty}
      mutation={createClub}
      footer={
        <ActionBar
          action={{
            label: 'Create club',
            onPress: submitForm,
            loading: createClub.isPending,
            requiresNetwork: true,
          }}
        />
      }
    >
      <FormProvider {...form}>
        <ClubDetailsFields />
        <ClubRegionFields />
        <Divider bold />
        <StepperField
          control={control}
          name="courtCount"
          label="Courts"
          min={1}
          max={MAX_COURT_COUNT}
        />
        <MoneyField
          control={control}
          name="slotPrice"
          label="Court price"
          currency={currency}
          suffix="per 30 min"
          hint="You can add peak prices later. Enter 0 for free courts."
        />
        <OpeningHoursFields />
      </FormProvider>
    </FormScreen>
  );
}
