import type { CoachRequest } from '@/api/generated/api.schemas';
import { useCancelCoachRequest } from '@/hooks/apis/coaching/useCancelCoachRequest';
import { useReceipt } from '@/hooks/apis/receipts/useReceipt';
import { Button, ConfirmSheet, QueryView, Text } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { describeRefund } from '@/shared/payments/refundText';

import { getOtherFirstName } from './requestText';

function describeConsequence(request: CoachRequest): string {
  const name = getOtherFirstName(request);
  if (request.status !== 'paid') return `We'll let ${name} know. Nothing has been charged.`;
  return request.myParty === 'coach'
    ? `We'll let ${name} know and refund them in full.`
    : `We'll let ${name} know.`;
}

export function CancelRequestButton({ request }: { request: CoachRequest }) {
  const cancellation = useCancelCoachRequest(request.id);
  const sheet = useConfirmation(cancellation);
  const noun = request.courtLabel === null ? 'request' : 'lesson';

  function handleCancelled() {
    sheet.close();
    showSuccessToast(`Your ${noun} is cancelled`);
  }

  return (
    <>
      <Button
        requiresNetwork
        size="small"
        variant="destructiveText"
        label={`Cancel ${noun}`}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        destructive
        title={`Cancel this ${noun}?`}
        message={describeConsequence(request)}
        confirmLabel="Yes, cancel it"
        cancelLabel={`Keep the ${noun}`}
        onConfirm={() => cancellation.mutate(undefined, { onSuccess: handleCancelled })}
      >
        {request.receiptId && <RefundText receiptId={request.receiptId} />}
      </ConfirmSheet>
    </>
  );
}

function RefundText({ receiptId }: { receiptId: string }) {
  return (
    <QueryView compact skeleton="row" query={useReceipt(receiptId)}>
      {(receipt) => <Text variant="bodyStrong">{describeRefund(receipt, receipt.currency)}</Text>}
    </QueryView>
  );
}
