import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getApiError, getErrorText } from '@/api/errorText';
import type { ScheduleImpact } from '@/api/generated/api.schemas';
import { showErrorToast } from '@/shared/helpers/toast';

type ChangeRequest<Variables> = { variables: Variables; confirmed: boolean };

export interface ScheduleChange<Variables = never> {
  /** Sends the change unconfirmed. It applies at once if it affects no reservation. */
  submit: (variables: Variables) => void;
  confirm: () => void;
  dismiss: () => void;
  /** Set while the change waits for confirmation. */
  impact: ScheduleImpact | null;
  confirmationError: unknown;
  isPending: boolean;
  isSuccess: boolean;
}

function getScheduleImpact(error: unknown): ScheduleImpact | null {
  const body = getApiError(error);
  // The OpenAPI document types `details` as a free-form object; this code fixes its schema.
  return body?.code === 'confirmation_required'
    ? (body.details as unknown as ScheduleImpact)
    : null;
}

/** Runs a change that can cancel reservations. Render a `ScheduleImpactSheet` for the result. */
export function useScheduleChange<Variables = void>(
  sendChange: (variables: Variables, confirmed: boolean) => Promise<unknown>,
  onApplied: (variables: Variables) => void,
): ScheduleChange<Variables> {
  const [preview, setPreview] = useState<{ variables: Variables; impact: ScheduleImpact } | null>(
    null,
  );
  const mutation = useMutation({
    mutationFn: ({ variables, confirmed }: ChangeRequest<Variables>) =>
      sendChange(variables, confirmed),
    onError: (error, { variables, confirmed }) => {
      const impact = getScheduleImpact(error);
      if (impact) setPreview({ variables, impact });
      else if (!confirmed) showErrorToast(getErrorText(error));
    },
    meta: { errorToast: false },
  });

  function runMutation(request: ChangeRequest<Variables>) {
    mutation.mutate(request, {
      onSuccess: () => {
        setPreview(null);
        onApplied(request.variables);
      },
    });
  }

  return {
    submit: (variables) => runMutation({ variables, confirmed: false }),
    confirm: () => preview && runMutation({ variables: preview.variables, confirmed: true }),
    dismiss: () => setPreview(null),
    impact: preview?.impact ?? null,
    confirmationError: mutation.variables?.confirmed ? mutation.error : null,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
  };
}
