import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getApiError } from '@/api/errorText';
import type { Crew, CrewMatch, MatchResult } from '@/api/generated/api.schemas';
import { ActionBar, ErrorNotice, FormScreen } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

import { type MatchFormValues, matchSchema } from './matchFormValues';
import { usePlayerNames } from './playerNames';
import { TeamFields } from './TeamFields';

type MatchFormProps = {
  title: string;
  crew: Crew;
  initialValues: MatchFormValues;
  mutation: UseMutationResult<MatchResult, Error, CrewMatch>;
  /** True while another request, such as a deletion, makes the input obsolete. */
  isDiscarded?: boolean;
  children?: ReactNode;
};

export function MatchForm({ crew, initialValues, mutation, ...props }: MatchFormProps) {
  const navigation = useNavigation();
  const names = usePlayerNames(crew);
  const form = useZodForm(matchSchema, initialValues);
  const { errors, isDirty, isSubmitted } = form.formState;
  const values = useWatch({ control: form.control, compute: (data: MatchFormValues) => data });
  // A selected player who has left the crew stays listed, so that they can be deselected.
  const candidateIds = [
    ...new Set([...crew.members.map(({ id }) => id), ...values.teamA, ...values.teamB]),
  ];

  function changeValues(changes: Partial<MatchFormValues>) {
    if (mutation.isError) mutation.reset();
    form.setValues({ ...values, ...changes }, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function handleSaved() {
    showSuccessToast('Result saved');
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ teamA, teamB, scoreA, scoreB }) =>
    mutation.mutate({ teamA, teamB, scoreA, scoreB }, { onSuccess: handleSaved }),
  );
  const loading = mutation.isPending;

  return (
    <FormScreen
      title={props.title}
      subtitle={crew.name}
      isDirty={isDirty && !props.isDiscarded}
      mutation={mutation}
      footer={
        <ActionBar
          action={{ label: 'Save result', requiresNetwork: true, loading, onPress: submitForm }}
        >
          <ErrorNotice error={mutation.error} />
        </ActionBar>
      }
    >
      <TeamFields
        values={values}
        errors={errors}
        rejectedField={getApiError(mutation.error)?.field}
        candidateIds={candidateIds}
        names={names}
        onChange={changeValues}
      />
      {props.children}
    </FormScreen>
  );
}
