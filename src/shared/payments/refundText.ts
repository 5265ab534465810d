import type { Receipt } from '@/api/generated/api.schemas';
import { formatClubDateTime } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { formatCount } from '@/shared/helpers/text';

type RefundableReceipt = Pick<
  Receipt,
  'total' | 'settlement' | 'settlementMode' | 'redeemedPoints' | 'earnedPoints'
>;

export function describeFreeCancellation(cancelDeadline: string): string {
  return `Free cancellation until ${formatClubDateTime(cancelDeadline)}`;
}

export function describeCancelDeadline(
  { canCancel, cancelDeadline }: { canCancel: boolean; cancelDeadline: string },
  noun: string,
): string {
  return canCancel
    ? describeFreeCancellation(cancelDeadline)
    : `It's too late to cancel this ${noun}.`;
}

function describeRefundedMoney(receipt: RefundableReceipt, currency: string): string {
  if (receipt.total === 0 || receipt.settlement !== 'collected') {
    return "You haven't paid anything, and you won't owe anything.";
  }
  const amount = formatMoney(receipt.total, currency);
  return receipt.settlementMode === 'atClub'
    ? `You'll get ${amount} back at the club's front desk.`
    : `You'll get ${amount} back.`;
}

/** What a cancellation does to the money and points of a confirmed purchase. */
export function describeRefund(receipt: RefundableReceipt, currency: string): string {
  const { redeemedPoints, earnedPoints, settlement } = receipt;
  return [
    describeRefundedMoney(receipt, currency),
    redeemedPoints > 0 && `We'll return the ${formatCount(redeemedPoints, 'point')} you used.`,
    earnedPoints > 0 &&
      settlement === 'collected' &&
      `We'll take back the ${formatCount(earnedPoints, 'point')} you earned.`,
  ]
    .filter(Boolean)
    .join(' ');
}
