import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { LessonTimeFields, lessonTimeSchema } from '@/components/coaching/LessonTimeFields';
import { getOtherFirstName } from '@/components/coaching/requestText';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useCoachRequest } from '@/hooks/apis/coaching/useCoachRequest';
import { useProposeLessonTime } from '@/hooks/apis/coaching/useProposeLessonTime';
import type { ScreenProps } from '@/navigation/types';
import {
  ActionBar,
  ErrorNotice,
  FormScreen,
  Notice,
  QueryView,
  ScreenLoader,
} from '@/shared/components';
import { formatClubDateTimeRange } from '@/shared/helpers/clubTime';
import { getDatePart } from '@/shared/helpers/dates';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

const TITLE = 'Suggest another time';

export function ProposeLessonTimeScreen({ route }: ScreenProps<'ProposeLessonTime'>) {
  return (
    <ScreenLoader query={useCoachRequest(route.params.requestId)} title={TITLE}>
      {(request) => <ProposalForm request={request} />}
    </ScreenLoader>
  );
}

function ProposalForm({ request }: { request: CoachRequest }) {
  const navigation = useNavigation();
  const proposal = useProposeLessonTime(request.id);
  const form = useZodForm(lessonTimeSchema, { date: getDatePart(request.start), startTime: '' });
  const name = getOtherFirstName(request);

  function handleSent() {
    showSuccessToast(`Suggestion sent to ${name}`);
    navigation.goBack();
  }
  const action = {
    label: 'Send suggestion',
    requiresNetwork: true,
    loading: proposal.isPending,
    onPress: form.handleSubmit((values) => proposal.mutate(values, { onSuccess: handleSent })),
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={request.clubName}
      isDirty={form.formState.isDirty}
      mutation={proposal}
      footer={<ActionBar action={action} />}
    >
      <Notice
        tone="primary"
        message={`${name} asked for ${formatClubDateTimeRange(request.start, request.end)}.`}
      />
      <FormProvider {...form}>
        <QueryView compact query={useClub(request.clubId)}>
          {(club) => (
            <LessonTimeFields
              club={club}
              minutes={request.minutes}
              title="When can you teach it?"
            />
          )}
        </QueryView>
      </FormProvider>
      <ErrorNotice error={proposal.error} />
    </FormScreen>
  );
}
