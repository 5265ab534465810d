import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { SessionSummary } from '@/api/generated/api.schemas';
import { useCancelSession } from '@/hooks/apis/sessions/useCancelSession';
import { ChipField, ConfirmSheet, TextField } from '@/shared/components';
import { formatDate } from '@/shared/helpers/dates';
import { createOptionalTextSchema } from '@/shared/helpers/schemas';
import { formatCount } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

const schema = z.object({ reason: createOptionalTextSchema(), includeFollowing: z.boolean() });

const SCOPE_OPTIONS = [
  { value: false, label: 'Only this one' },
  { value: true, label: 'This and all following' },
];

function describeEffect(session: SessionSummary, includeFollowing: boolean): string {
  const date = formatDate(session.start);
  if (includeFollowing) {
    return `Every week from ${date} is cancelled. We'll tell everyone who joined and refund them in full.`;
  }
  const playerCount = session.capacity - session.spotsLeft;
  return playerCount === 0
    ? `Nobody has joined for ${date}, so there is nothing to refund.`
    : `We'll tell the ${formatCount(playerCount, 'player')} for ${date} and refund them in full.`;
}

type CancelSessionSheetProps = { session: SessionSummary; onClose: () => void };

export function CancelSessionSheet({ session, onClose }: CancelSessionSheetProps) {
  const cancelSession = useCancelSession(session.id);
  const { control, handleSubmit } = useZodForm(schema, { reason: '', includeFollowing: false });
  const includeFollowing = useWatch({ control, name: 'includeFollowing' });

  function handleCancelled() {
    onClose();
    showSuccessToast(includeFollowing ? 'Sessions cancelled' : 'Session cancelled');
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={`Cancel ${session.title}?`}
      message={describeEffect(session, includeFollowing)}
      confirmLabel={includeFollowing ? 'Cancel these sessions' : 'Cancel this session'}
      cancelLabel="Keep it"
      loading={cancelSession.isPending}
      error={cancelSession.error}
      onConfirm={handleSubmit((body) => cancelSession.mutate(body, { onSuccess: handleCancelled }))}
      onClose={onClose}
    >
      {session.repeatsWeekly && (
        <ChipField
          control={control}
          name="includeFollowing"
          label="Which weeks?"
          options={SCOPE_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="Rain"
        hint="Players see this."
      />
    </ConfirmSheet>
  );
}
