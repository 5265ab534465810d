import { useNavigation } from '@react-navigation/native';

import { ProfileFields, profileSchema } from '@/components/account/ProfileFields';
import type { Me } from '@/api/generated/api.schemas';
import { useMe } from '@/hooks/apis/account/useMe';
import { useUpdateMe } from '@/hooks/apis/account/useUpdateMe';
import { ActionBar, FormScreen, ScreenLoader } from '@/shared/components';
import { formatSkill } from '@/shared/helpers/skill';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

const TITLE = 'Edit profile';

export function EditProfileScreen() {
  return (
    <ScreenLoader query={useMe()} title={TITLE}>
      {(me) => <EditProfileForm me={me} />}
    </ScreenLoader>
  );
}

function EditProfileForm({ me }: { me: Me }) {
  const navigation = useNavigation();
  const updateMe = useUpdateMe();
  const { control, handleSubmit, formState } = useZodForm(profileSchema, {
    displayName: me.displayName ?? '',
    skill: me.skill === null ? '' : formatSkill(me.skill),
  });

  function handleSaved() {
    showSuccessToast('Profile saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={me.email}
      isDirty={formState.isDirty}
      mutation={updateMe}
      footer={
        <ActionBar
          action={{
            label: 'Save',
            requiresNetwork: true,
            loading: updateMe.isPending,
            onPress: handleSubmit((profile) =>
              updateMe.mutate(profile, { onSuccess: handleSaved }),
            ),
          }}
        />
      }
    >
      <ProfileFields control={control} />
    </FormScreen>
  );
}
