import type { Receipt } from '@/api/generated/api.schemas';
import { formatClubDateTimeRange, formatClubTime } from '@/shared/helpers/clubTime';
import { formatDate } from '@/shared/helpers/dates';
import { formatMoney } from '@/shared/helpers/money';
import { formatCount } from '@/shared/helpers/text';
import { getSettlementTag } from '@/shared/payments/SettlementTag';

/** Says what the player has paid, has to pay or gets back. */
export function describeSettlement(receipt: Receipt): string {
  const amount = formatMoney(receipt.total, receipt.currency);
  const isAtClub = receipt.settlementMode === 'atClub';
  switch (receipt.settlement) {
    case 'due':
      return `Pay ${amount} at the club when you arrive.`;
    case 'collected':
      if (receipt.total === 0) return 'There is nothing to pay.';
      return isAtClub ? `You paid ${amount} at the club.` : `You paid ${amount}.`;
    case 'writtenOff':
      return 'The club waived this, so there is nothing to pay.';
    case 'voided':
      return 'This was cancelled, so there is nothing to pay.';
    case 'owed':
      return `The club owes you ${amount}. Collect it at the front desk.`;
    case 'returned':
      return isAtClub
        ? `The club gave you ${amount} back.`
        : `${amount} was refunded to the way you paid.`;
  }
}

/** Returns null when the receipt earned and restored no points. */
export function describePoints({
  settlement,
  earnedPoints,
  redeemedPoints,
}: Receipt): string | null {
  const earned = earnedPoints > 0 ? formatCount(earnedPoints, 'point') : null;
  const restored =
    redeemedPoints > 0 ? `You got ${formatCount(redeemedPoints, 'point')} back.` : null;
  switch (settlement) {
    case 'due':
      return earned && `You'll earn ${earned} when you pay.`;
    case 'collected':
      return earned && `You earned ${earned}.`;
    case 'writtenOff':
      return null;
    case 'voided':
      return restored;
    case 'owed':
    case 'returned':
      return (
        [earned && `We removed the ${earned} you earned.`, restored].filter(Boolean).join(' ') ||
        null
      );
  }
}

export function listReceiptDates({ issuedAt, refundedAt, settlement }: Receipt): string[] {
  const formatDateAndTime = (time: string) =>
    `${formatDate(time, 'MMM d, yyyy')} at ${formatClubTime(time)}`;
  const issued = `Issued ${formatDateAndTime(issuedAt)}`;
  if (refundedAt === null) return [issued];
  return [
    issued,
    `${settlement === 'returned' ? 'Refunded' : 'Cancelled'} ${formatDateAndTime(refundedAt)}`,
  ];
}

/** The receipt as plain text, for the share sheet. */
export function formatReceipt(receipt: Receipt): string {
  const { currency } = receipt;
  return [
    `Receipt from ${receipt.clubName}`,
    `${receipt.title}, ${formatClubDateTimeRange(receipt.start, receipt.end)}`,
    ...receipt.lines.map((line) => `${line.description}: ${formatMoney(line.amount, currency)}`),
    `Total: ${formatMoney(receipt.total, currency)} (${getSettlementTag(receipt).label})`,
    ...listReceiptDates(receipt),
  ].join('\n');
}
