import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import type { Coach } from '@/api/generated/api.schemas';
import { CoachSummary } from '@/components/coaching/CoachSummary';
import { useCoach } from '@/hooks/apis/coaching/useCoach';
import { useUpdateCoach } from '@/hooks/apis/coaching/useUpdateCoach';
import type { ScreenProps } from '@/navigation/types';
import {
  ActionBar,
  FormScreen,
  MultilineField,
  ScreenLoader,
  SwitchField,
} from '@/shared/components';
import { createOptionalTextSchema } from '@/shared/helpers/schemas';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

const TITLE = 'Your coach profile';

const profileSchema = z.object({
  bio: createOptionalTextSchema(),
  published: z.boolean(),
});

export function CoachProfileScreen({ route }: ScreenProps<'CoachProfile'>) {
  return (
    <ScreenLoader query={useCoach(route.params.coachId)} title={TITLE}>
      {(coach) => <CoachProfileForm coach={coach} />}
    </ScreenLoader>
  );
}

function CoachProfileForm({ coach }: { coach: Coach }) {
  const navigation = useNavigation();
  const update = useUpdateCoach(coach.id);
  const { control, handleSubmit, formState } = useZodForm(profileSchema, {
    bio: coach.bio,
    published: coach.published,
  });

  function handleSaved({ published }: Coach) {
    showSuccessToast(published ? 'Your profile is published' : 'Saved. Your profile is hidden');
    navigation.goBack();
  }
  const action = {
    label: 'Save',
    requiresNetwork: true,
    loading: update.isPending,
    onPress: handleSubmit((profile) => update.mutate(profile, { onSuccess: handleSaved })),
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={coach.clubName}
      isDirty={formState.isDirty}
      mutation={update}
      footer={<ActionBar action={action} />}
    >
      <CoachSummary coach={coach} subtitle="The club sets your rate" />
      <MultilineField
        control={control}
        name="bio"
        label="About you"
        placeholder="What you teach, and who your lessons suit"
      />
      <SwitchField
        control={control}
        name="published"
        label="Publish my profile"
        description="Players can find you and request lessons."
      />
    </FormScreen>
  );
}
