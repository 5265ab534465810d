import type { Quote } from '@/api/generated/api.schemas';
import { describeFreeCancellation } from '@/shared/payments/refundText';

export function describeCancellation({ cancellable, cancelDeadline }: Quote): string {
  return cancellable
    ? describeFreeCancellation(cancelDeadline)
    : "This starts soon, so it can't be cancelled once you confirm.";
}
