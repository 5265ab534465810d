import { useNavigation } from '@react-navigation/native';

import type { Club, CreateSessionBody, SessionDetail } from '@/api/generated/api.schemas';
import { useSaveSession } from '@/hooks/apis/sessions/useSaveSession';
import { ActionBar, ErrorNotice, FormScreen, Notice } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

import { ConflictSheet, getConflictReport } from './ConflictSheet';
import { SessionFields } from './SessionFields';
import {
  createSessionFormSchema,
  getNewSessionValues,
  getSessionValues,
} from './sessionFormSchema';
import { useLinkedEndTime } from './useLinkedEndTime';

type SessionFormProps = {
  title: string;
  club: Club;
  /** The session to edit. Without it the form creates one, on `date` if that is set. */
  session?: SessionDetail;
  date?: string;
};

export function SessionForm({ title, club, session, date }: SessionFormProps) {
  const navigation = useNavigation();
  const saveSession = useSaveSession(club.id, session?.id);
  const form = useZodForm(
    createSessionFormSchema(club.currency),
    session ? getSessionValues(session) : getNewSessionValues(club, date),
  );
  const { control, handleSubmit, formState } = form;
  useLinkedEndTime(form);
  const conflictReport = getConflictReport(saveSession.error);

  const submitSession = (body: CreateSessionBody) =>
    saveSession.mutate(body, {
      onSuccess: ({ repeatsWeekly }) => {
        const createdText = repeatsWeekly ? 'Weekly sessions created' : 'Session created';
        showSuccessToast(session ? 'Session saved' : createdText);
        navigation.goBack();
      },
    });

  return (
    <FormScreen
      title={title}
      subtitle={club.name}
      isDirty={formState.isDirty}
      mutation={saveSession}
      footer={
        <ActionBar
          action={{
            label: session ? 'Save changes' : 'Create session',
            requiresNetwork: true,
            loading: saveSession.isPending,
            onPress: handleSubmit(submitSession),
          }}
        >
          {!conflictReport && <ErrorNotice error={saveSession.error} />}
        </ActionBar>
      }
    >
      {session && <EditNotice session={session} />}
      <SessionFields control={control} club={club} canRepeat={!session} />
      {conflictReport && (
        <ConflictSheet
          report={conflictReport}
          onSkipConflicts={handleSubmit((body) => submitSession({ ...body, skipConflicts: true }))}
          onClose={saveSession.reset}
        />
      )}
    </FormScreen>
  );
}

function EditNotice({ session }: { session: SessionDetail }) {
  const sentences = [
    session.repeatsWeekly && 'Changes apply to this week only.',
    session.parties.length > 0 &&
      "If you move it, we'll tell the players. Anyone who has joined keeps their price.",
  ].filter(Boolean);
  return sentences.length > 0 && <Notice message={sentences.join(' ')} />;
}
