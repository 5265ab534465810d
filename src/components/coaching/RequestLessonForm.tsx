import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Club, Coach, CoachRequest } from '@/api/generated/api.schemas';
import { useCreateCoachRequest } from '@/hooks/apis/coaching/useCreateCoachRequest';
import { ActionBar, ChipField, ErrorNotice, FormScreen, MultilineField } from '@/shared/components';
import { addDaysToDate } from '@/shared/helpers/dates';
import { formatPrice } from '@/shared/helpers/money';
import { createOptionalTextSchema } from '@/shared/helpers/schemas';
import { getPlayerName } from '@/shared/helpers/playerName';
import { getFirstName } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

import { CoachSummary } from './CoachSummary';
import { LessonTimeFields, lessonTimeSchema } from './LessonTimeFields';

const requestSchema = lessonTimeSchema.extend({
  minutes: z.number(),
  note: createOptionalTextSchema(),
});

export function RequestLessonForm({ coach, club }: { coach: Coach; club: Club }) {
  const navigation = useNavigation();
  const createRequest = useCreateCoachRequest();
  const form = useZodForm(requestSchema, {
    date: addDaysToDate(club.today, 1),
    startTime: '',
    minutes: 60,
    note: '',
  });
  const minutes = useWatch({ control: form.control, name: 'minutes' });
  const price = coach.lessonPrices.find((option) => option.minutes === minutes)?.price;
  const name = getFirstName(getPlayerName(coach.user));

  function openRequest({ id }: CoachRequest) {
    showSuccessToast(`Request sent to ${name}`);
    navigation.dispatch(StackActions.replace('CoachRequestDetail', { requestId: id }));
  }
  const sendRequest = form.handleSubmit((values) =>
    createRequest.mutate({ coachId: coach.id, ...values }, { onSuccess: openRequest }),
  );

  const footer = (
    <ActionBar
      title={`${formatPrice(price ?? 0, coach.currency)}, court included`}
      subtitle={price ? `Pay once ${name} accepts` : undefined}
      action={{
        label: 'Send request',
        requiresNetwork: true,
        loading: createRequest.isPending,
        onPress: sendRequest,
      }}
    >
      <ErrorNotice error={createRequest.error} />
    </ActionBar>
  );

  return (
    <FormScreen
      title="Request a lesson"
      subtitle={club.name}
      isDirty={form.formState.isDirty}
      mutation={createRequest}
      footer={footer}
    >
      <CoachSummary coach={coach} subtitle={coach.bio} />
      <FormProvider {...form}>
        <LessonTimeFields club={club} minutes={minutes} title="When would you like it?" />
      </FormProvider>
      <ChipField
        control={form.control}
        name="minutes"
        label="How long?"
        layout="fill"
        options={coach.lessonPrices.map((option) => ({
          value: option.minutes,
          label: `${option.minutes} min`,
        }))}
      />
      <MultilineField control={form.control} name="note" label={`Anything ${name} should know?`} />
    </FormScreen>
  );
}
