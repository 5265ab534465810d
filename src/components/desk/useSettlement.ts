import { useState } from 'react';

import { getApiError, getErrorText } from '@/api/errorText';
import type { Club, DeskAction, DeskBalance, DeskPayment } from '@/api/generated/api.schemas';
import { useSettlePayments } from '@/hooks/apis/desk/useSettlePayments';
import { getDatePart } from '@/shared/helpers/dates';
import { formatMoney } from '@/shared/helpers/money';
import { showErrorToast, showSuccessToast } from '@/shared/helpers/toast';
import { toggleItem } from '@/shared/helpers/toggleItem';

const RESULT_TEXT: Record<DeskAction, string> = {
  collect: 'collected',
  writeOff: 'written off',
  return: 'returned',
};

/** A player at the desk usually pays up to today, not for every week of a repeating booking. */
export function listPaymentsDueBy(payments: DeskPayment[], today: string): DeskPayment[] {
  const duePayments = payments.filter(({ start }) => getDatePart(start) <= today);
  return duePayments.length > 0 ? duePayments : payments.slice(0, 1);
}

type SettlementOptions = {
  club: Club;
  balance: DeskBalance;
  initialPayments: DeskPayment[];
  onClose: () => void;
};

/** The selected payments of one player, and the request that settles them. */
export function useSettlement({ club, balance, initialPayments, onClose }: SettlementOptions) {
  const mutation = useSettlePayments(club.id);
  const [selectedIds, setSelectedIds] = useState(() => initialPayments.map(({ id }) => id));
  const total = balance.payments
    .filter(({ id }) => selectedIds.includes(id))
    .reduce((sum, { amount }) => sum + amount, 0);
  const amountText = formatMoney(total, club.currency);

  const togglePayment = (id: string) => setSelectedIds((ids) => toggleItem(ids, id));

  const settlePayments = (action: DeskAction) =>
    mutation.mutate(
      { paymentIds: selectedIds, action },
      {
        onSuccess: () => {
          onClose();
          showSuccessToast(`${amountText} ${RESULT_TEXT[action]}`);
        },
        // The sheet's payments are outdated, and the list behind it has the current ones.
        onError: (error) => {
          if (getApiError(error)?.code !== 'invalid_state') return;
          onClose();
          showErrorToast(getErrorText(error));
        },
      },
    );

  return { selectedIds, amountText, togglePayment, settlePayments, mutation };
}
