import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { getErrorText } from '@/api/errorText';
import type { Crew } from '@/api/generated/api.schemas';
import { useJoinCrew } from '@/hooks/apis/crews/useJoinCrew';
import type { ScreenProps } from '@/navigation/types';
import { ActionBar, FormScreen, TextField } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

const schema = z.object({
  inviteCode: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().length(6, 'An invite code has 6 letters and numbers.')),
});

export function JoinCrewScreen({ route }: ScreenProps<'JoinCrew'>) {
  const linkedCode = route.params?.inviteCode;
  // The key restarts the form when a link arrives while this screen is open.
  return <JoinCrewForm key={linkedCode} linkedCode={linkedCode} />;
}

function JoinCrewForm({ linkedCode }: { linkedCode?: string }) {
  const navigation = useNavigation<ScreenProps<'JoinCrew'>['navigation']>();
  const joinCrew = useJoinCrew();
  const { control, handleSubmit, setError } = useZodForm(schema, { inviteCode: linkedCode ?? '' });

  function handleJoined(crew: Crew) {
    showSuccessToast(`You're in ${crew.name}`);
    navigation.replace('CrewRoom', { crewId: crew.id });
  }

  const submitForm = handleSubmit(({ inviteCode }) =>
    joinCrew.mutate(inviteCode, {
      onSuccess: handleJoined,
      onError: (error) => setError('inviteCode', { message: getErrorText(error) }),
    }),
  );
  const loading = joinCrew.isPending;

  return (
    <FormScreen
      title="Join a crew"
      footer={
        <ActionBar
          action={{ label: 'Join crew', requiresNetwork: true, loading, onPress: submitForm }}
        />
      }
    >
      <TextField
        control={control}
        name="inviteCode"
        label="Invite code"
        icon="ticket-confirmation-outline"
        placeholder="6 letters and numbers"
        hint="The crew will see your name and skill level."
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
