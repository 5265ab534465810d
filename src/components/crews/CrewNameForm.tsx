import type { UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { Crew } from '@/api/generated/api.schemas';
import { ActionBar, FormScreen, TextField } from '@/shared/components';
import { createRequiredTextSchema } from '@/shared/helpers/schemas';
import { useZodForm } from '@/shared/hooks/useZodForm';

const MAX_NAME_LENGTH = 40;
const schema = z.object({ name: createRequiredTextSchema('Name your crew.', MAX_NAME_LENGTH) });

type CrewNameFormProps = {
  title: string;
  submitLabel: string;
  initialName?: string;
  hint?: string;
  mutation: UseMutationResult<Crew, Error, string>;
  onSaved: (crew: Crew) => void;
};

export function CrewNameForm({ initialName = '', mutation, ...props }: CrewNameFormProps) {
  const { control, formState, handleSubmit } = useZodForm(schema, { name: initialName });
  const submitForm = handleSubmit(({ name }) =>
    mutation.mutate(name, { onSuccess: props.onSaved }),
  );

  return (
    <FormScreen
      title={props.title}
      isDirty={formState.isDirty}
      mutation={mutation}
      footer={
        <ActionBar
          action={{
            label: props.submitLabel,
            requiresNetwork: true,
            loading: mutation.isPending,
            onPress: submitForm,
          }}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Crew name"
        placeholder="The Dink Dynasty"
        hint={props.hint}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
