import type { Booking } from '@/api/generated/api.schemas';
import { Tag } from '@/shared/components';
import { HoldCountdown } from '@/shared/payments/HoldCountdown';
import { SettlementTag } from '@/shared/payments/SettlementTag';

export function BookingStatusTag({ booking }: { booking: Booking }) {
  const { status, expiresAt, receipt, upcoming } = booking;
  if (status === 'pending' && expiresAt) return <HoldCountdown expiresAt={expiresAt} />;
  if (status === 'expired') return <Tag tone="neutral" label="Hold ended" />;
  if (status === 'confirmed' && upcoming) return <Tag tone="success" label="Confirmed" />;
  return receipt ? <SettlementTag {...receipt} /> : <Tag tone="neutral" label="Released" />;
}
