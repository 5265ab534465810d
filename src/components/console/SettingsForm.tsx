import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import type { Club, UpdateClubBody } from '@/api/generated/api.schemas';
import { useUpdateClub } from '@/hooks/apis/console/useUpdateClub';
import { ActionBar, FormScreen } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';

type SettingsFormProps<Values extends FieldValues> = {
  club: Club;
  title: string;
  /** A form whose output is the request body. */
  form: UseFormReturn<Values, unknown, UpdateClubBody>;
  children: ReactNode;
};

/** A form screen that saves part of a club's settings and then closes. */
export function SettingsForm<Values extends FieldValues>(props: SettingsFormProps<Values>) {
  const { club, title, form, children } = props;
  const navigation = useNavigation();
  const updateClub = useUpdateClub(club.id);
  const { isDirty } = useFormState({ control: form.control });

  function handleSaved() {
    showSuccessToast(`${title} saved`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={club.name}
      isDirty={isDirty}
      mutation={updateClub}
      footer={
        <ActionBar
          action={{
            label: 'Save',
            requiresNetwork: true,
            loading: updateClub.isPending,
            onPress: form.handleSubmit((body) =>
              updateClub.mutate(body, { onSuccess: handleSaved }),
            ),
          }}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}
