import { ProfileFields, profileSchema } from '@/components/account/ProfileFields';
import { useMe } from '@/hooks/apis/account/useMe';
import { useSignOut } from '@/hooks/apis/account/useSignOut';
import { useUpdateMe } from '@/hooks/apis/account/useUpdateMe';
import { ActionBar, Button, FormScreen, ScreenLoader } from '@/shared/components';
import { useZodForm } from '@/shared/hooks/useZodForm';

export function WelcomeScreen() {
  return (
    <ScreenLoader query={useMe()} header="large" title="Dinkline">
      {(me) => <WelcomeForm email={me.email} />}
    </ScreenLoader>
  );
}

function WelcomeForm({ email }: { email: string }) {
  const { control, handleSubmit } = useZodForm(profileSchema, { displayName: '', skill: '' });
  const updateMe = useUpdateMe();
  const signOut = useSignOut();

  return (
    <FormScreen
      title="Welcome to Dinkline"
      subtitle={email}
      onBack={null}
      footer={
        <ActionBar
          action={{
            label: "Let's play",
            requiresNetwork: true,
            loading: updateMe.isPending,
            onPress: handleSubmit((profile) => updateMe.mutate(profile)),
          }}
        />
      }
    >
      <ProfileFields control={control} />
      <Button
        variant="text"
        size="small"
        label="Use another email"
        loading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </FormScreen>
  );
}
