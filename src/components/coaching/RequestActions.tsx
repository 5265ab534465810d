import { useNavigation } from '@react-navigation/native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { useAcceptCoachRequest } from '@/hooks/apis/coaching/useAcceptCoachRequest';
import { useDeclineCoachRequest } from '@/hooks/apis/coaching/useDeclineCoachRequest';
import { Button, type ButtonProps, ConfirmSheet, Row } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

import { getOtherFirstName } from './requestText';

type RequestActionsProps = { request: CoachRequest; size?: ButtonProps['size'] };

export function needsAction({ canAnswer, canPay }: CoachRequest): boolean {
  return canAnswer || canPay;
}

/** The buttons of a request for which `needsAction` holds. */
export function RequestActions({ request, size }: RequestActionsProps) {
  const navigation = useNavigation();
  const accept = useAcceptCoachRequest(request.id);
  const { id, price, currency } = request;
  const isCoach = request.myParty === 'coach';
  const openCheckout = () =>
    navigation.navigate('Checkout', { targetType: 'coaching', targetId: id });

  if (request.canPay) {
    const label = price === 0 ? 'Confirm lesson' : `Check out · ${formatMoney(price, currency)}`;
    return <Button requiresNetwork size={size} label={label} onPress={openCheckout} />;
  }

  const showAcceptedToast = ({ courtLabel }: CoachRequest) =>
    showSuccessToast(`Accepted. ${courtLabel} is held.`);
  return (
    <>
      <Row>
        <DeclineButton request={request} size={size} />
        <Button
          fill
          requiresNetwork
          size={size}
          label="Accept"
          disabled={request.overlap === 'lesson'}
          loading={accept.isPending}
          onPress={() =>
            accept.mutate(undefined, { onSuccess: isCoach ? showAcceptedToast : openCheckout })
          }
        />
      </Row>
      {isCoach && (
        <Button
          requiresNetwork
          size="small"
          variant="text"
          label="Suggest another time"
          onPress={() => navigation.navigate('ProposeLessonTime', { requestId: id })}
        />
      )}
    </>
  );
}

function DeclineButton({ request, size }: RequestActionsProps) {
  const decline = useDeclineCoachRequest(request.id);
  const sheet = useConfirmation(decline);

  return (
    <>
      <Button
        fill
        requiresNetwork
        size={size}
        variant="outline"
        label="Decline"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        destructive
        title={request.myParty === 'coach' ? 'Decline this request?' : 'Decline this time?'}
        message={`This closes the request, and we'll let ${getOtherFirstName(request)} know. Nothing has been charged.`}
        confirmLabel="Yes, decline"
        cancelLabel="Go back"
        onConfirm={() => decline.mutate(undefined, { onSuccess: sheet.close })}
      />
    </>
  );
}
