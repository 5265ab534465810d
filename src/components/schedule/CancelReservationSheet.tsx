import { z } from 'zod';

import type { Reservation } from '@/api/generated/api.schemas';
import { useCancelReservation } from '@/hooks/apis/schedule/useCancelReservation';
import { ConfirmSheet, SwitchField, TextField } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '@/shared/helpers/schemas';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';

import { getReservationTitle } from './scheduleGrid';

type CancelReservationSheetProps = {
  reservation: Reservation;
  currency: string;
  onClose: () => void;
};

const cancellationSchema = z.object({
  reason: createOptionalTextSchema(MAX_NAME_LENGTH),
  includeFollowing: z.boolean(),
});

function describeConsequence(reservation: Reservation, currency: string): string {
  const { payment, userId } = reservation;
  const name = getReservationTitle(reservation);
  const refund =
    payment?.settlement === 'collected' && payment.amount > 0
      ? `${name} gets ${formatMoney(payment.amount, currency)} back.`
      : `${name} won't owe anything.`;
  return `${refund} ${userId ? "We'll let them know." : 'They have no account, so tell them yourself.'}`;
}

export function CancelReservationSheet({
  reservation,
  currency,
  onClose,
}: CancelReservationSheetProps) {
  const cancellation = useCancelReservation(reservation);
  const { control, handleSubmit } = useZodForm(cancellationSchema, {
    reason: '',
    includeFollowing: false,
  });

  function handleCancelled() {
    onClose();
    showSuccessToast(`The ${reservation.kind} is cancelled`);
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={`Cancel this ${reservation.kind}?`}
      message={describeConsequence(reservation, currency)}
      confirmLabel="Yes, cancel it"
      cancelLabel={`Keep the ${reservation.kind}`}
      loading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={handleSubmit((body) => cancellation.mutate(body, { onSuccess: handleCancelled }))}
      onClose={onClose}
    >
      {reservation.userId && (
        <TextField control={control} name="reason" label="Reason (optional)" />
      )}
      {reservation.repeats && (
        <SwitchField
          control={control}
          name="includeFollowing"
          label="Cancel the following weeks too"
          description="Any of them that are paid are refunded as well."
        />
      )}
    </ConfirmSheet>
  );
}
