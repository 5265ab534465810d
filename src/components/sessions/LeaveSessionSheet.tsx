import type { Receipt, SessionDetail, SessionEntry } from '@/api/generated/api.schemas';
import { useLeaveSession } from '@/hooks/apis/sessions/useLeaveSession';
import { ConfirmSheet } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { showSuccessToast } from '@/shared/helpers/toast';
import { describeRefund } from '@/shared/payments/refundText';

export function getLeaveLabel(entry: SessionEntry): string {
  if (entry.status === 'waitlisted') return 'Leave waitlist';
  if (entry.status === 'held') return entry.isOffer ? 'Decline' : 'Cancel';
  return entry.canRelease ? 'Release' : 'Leave';
}

function describeRelease(receipt: Receipt | null): string {
  if (!receipt || receipt.total === 0) return 'Someone else can play instead.';
  const cost =
    receipt.status === 'due'
      ? `you still owe the club ${formatMoney(receipt.total, receipt.currency)}`
      : 'there is no refund';
  return `Someone else can play instead. Free cancellation has ended, so ${cost}.`;
}

function getLeaveText(entry: SessionEntry, receipt: Receipt | null) {
  const spots = entry.partySize === 1 ? 'spot' : 'spots';
  if (entry.status === 'waitlisted') {
    const message = 'If you join it again, you start at the back.';
    return { title: 'Leave the waitlist?', message, confirmLabel: 'Leave the waitlist' };
  }
  if (entry.status === 'held') {
    const message = "You haven't been charged.";
    return { title: `Give up your ${spots}?`, message, confirmLabel: `Give up my ${spots}` };
  }
  if (entry.canRelease) {
    const message = describeRelease(receipt);
    return { title: `Release your ${spots}?`, message, confirmLabel: `Release my ${spots}` };
  }
  const message = receipt ? describeRefund(receipt, receipt.currency) : undefined;
  return { title: 'Leave this session?', message, confirmLabel: 'Leave session' };
}

type LeaveSessionSheetProps = { session: SessionDetail; entry: SessionEntry; onClose: () => void };

export function LeaveSessionSheet({ session, entry, onClose }: LeaveSessionSheetProps) {
  const leaveSession = useLeaveSession();

  function handleLeft() {
    onClose();
    showSuccessToast(
      entry.status === 'waitlisted' ? "You're off the waitlist" : "You've left this session",
    );
  }

  return (
    <ConfirmSheet
      visible
      destructive
      {...getLeaveText(entry, session.receipt)}
      loading={leaveSession.isPending}
      error={leaveSession.error}
      onConfirm={() => leaveSession.mutate(entry, { onSuccess: handleLeft })}
      onClose={onClose}
    />
  );
}
