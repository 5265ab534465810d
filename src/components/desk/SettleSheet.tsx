import type { Club, DeskBalance, ListDeskBalancesSettlement } from '@/api/generated/api.schemas';
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  ErrorNotice,
  OptionRow,
  Stack,
} from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { TARGET_TYPES } from '@/shared/payments/targetTypes';

import { formatPaymentStart, getPayerName } from './deskText';
import { listPaymentsDueBy, useSettlement } from './useSettlement';

type SettleSheetProps = {
  club: Club;
  balance: DeskBalance;
  settlement: ListDeskBalancesSettlement;
  onClose: () => void;
};

export function SettleSheet({ club, balance, settlement, onClose }: SettleSheetProps) {
  const isDue = settlement === 'due';
  const initialPayments = isDue
    ? listPaymentsDueBy(balance.payments, club.today)
    : balance.payments;
  const { selectedIds, amountText, togglePayment, settlePayments, mutation } = useSettlement({
    club,
    balance,
    initialPayments,
    onClose,
  });
  const writeOff = useDisclosure();
  const name = getPayerName(balance);
  const buttonProps = { disabled: selectedIds.length === 0, requiresNetwork: true };

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        {...buttonProps}
        label={
          buttonProps.disabled
            ? 'Choose at least one'
            : `Mark ${amountText} ${isDue ? 'collected' : 'returned'}`
        }
        loading={mutation.isPending}
        onPress={() => settlePayments(isDue ? 'collect' : 'return')}
      />
      {isDue && (
        <Button
          {...buttonProps}
          variant="destructiveText"
          size="small"
          label="Write off"
          onPress={writeOff.open}
        />
      )}
    </>
  );

  return (
    <>
      <BottomSheet
        visible={!writeOff.isOpen}
        title={name}
        subtitle={`${formatMoney(balance.total, club.currency)} ${isDue ? 'due' : 'to give back'} in all`}
        onClose={onClose}
        footer={footer}
      >
        <Stack gap="none">
          {balance.payments.map((payment) => (
            <OptionRow
              key={payment.id}
              role="checkbox"
              icon={TARGET_TYPES[payment.targetType].icon}
              title={joinDetails(payment.title, formatMoney(payment.amount, club.currency))}
              subtitle={formatPaymentStart(payment)}
              selected={selectedIds.includes(payment.id)}
              onPress={() => togglePayment(payment.id)}
            />
          ))}
        </Stack>
      </BottomSheet>
      <ConfirmSheet
        visible={writeOff.isOpen}
        title={`Write off ${amountText}?`}
        message={`${name} won't have to pay it and earns no points for it. This can't be undone.`}
        confirmLabel={`Write off ${amountText}`}
        destructive
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => settlePayments('writeOff')}
        onClose={writeOff.close}
      />
    </>
  );
}
