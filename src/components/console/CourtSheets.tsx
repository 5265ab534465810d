import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import type { Club, Court } from '@/api/generated/api.schemas';
import { useCreateCourt } from '@/hooks/apis/courts/useCreateCourt';
import { useUpdateCourt } from '@/hooks/apis/courts/useUpdateCourt';
import { BottomSheet, Button, ChipField, ErrorNotice, TextField } from '@/shared/components';
import { createRequiredTextSchema } from '@/shared/helpers/schemas';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

const courtSchema = z.object({
  label: createRequiredTextSchema("Enter the court's name."),
  indoor: z.boolean(),
});

type CourtValues = z.output<typeof courtSchema>;

const SETTING_OPTIONS = [
  { value: false, label: 'Outdoor' },
  { value: true, label: 'Indoor' },
];

export function AddCourtSheet({ club, onClose }: { club: Club; onClose: () => void }) {
  const createCourt = useCreateCourt(club.id);
  const [id] = useState(randomUUID);
  const courtNumber = club.courts.length + club.inactiveCourts.length + 1;

  function handleCreated(court: Court) {
    showSuccessToast(`${court.label} added`);
    onClose();
  }

  return (
    <CourtFormSheet
      title="Add a court"
      submitLabel="Add court"
      defaultValues={{ label: `Court ${courtNumber}`, indoor: club.courts.at(-1)?.indoor ?? false }}
      mutation={createCourt}
      onSubmit={(values) => createCourt.mutate({ id, ...values }, { onSuccess: handleCreated })}
      onClose={onClose}
    />
  );
}

type EditCourtSheetProps = { court: Court; onDeactivate: () => void; onClose: () => void };

export function EditCourtSheet({ court, onDeactivate, onClose }: EditCourtSheetProps) {
  const updateCourt = useUpdateCourt(court.id);
  return (
    <CourtFormSheet
      title="Edit court"
      submitLabel="Save"
      defaultValues={{ label: court.label, indoor: court.indoor }}
      mutation={updateCourt}
      onSubmit={(values) => updateCourt.mutate(values, { onSuccess: onClose })}
      onClose={onClose}
      secondaryButton={
        <Button
          requiresNetwork
          variant="destructiveText"
          label="Deactivate court"
          onPress={onDeactivate}
        />
      }
    />
  );
}

type CourtFormSheetProps = {
  title: string;
  submitLabel: string;
  defaultValues: CourtValues;
  mutation: { isPending: boolean; error: unknown };
  secondaryButton?: ReactNode;
  onSubmit: (values: CourtValues) => void;
  onClose: () => void;
};

function CourtFormSheet({ mutation, ...props }: CourtFormSheetProps) {
  const { control, handleSubmit } = useZodForm(courtSchema, props.defaultValues);
  return (
    <BottomSheet
      visible
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            requiresNetwork
            label={props.submitLabel}
            loading={mutation.isPending}
            onPress={handleSubmit(props.onSubmit)}
          />
          {props.secondaryButton}
        </>
      }
    >
      <TextField control={control} name="label" label="Name" autoCapitalize="words" />
      <ChipField
        control={control}
        name="indoor"
        label="Outdoor or indoor"
        hideLabel
        layout="fill"
        options={SETTING_OPTIONS}
      />
    </BottomSheet>
  );
}
