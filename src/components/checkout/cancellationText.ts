import type { Quote } from '@/api/generated/api.schemas';
import { formatClubDateTime } from '@/shared/helpers/clubTime';

export function describeCancellation({ cancellable, cancelDeadline }: Quote): string {
  return cancellable
    ? `Free cancellation until ${formatClubDateTime(cancelDeadline)}`
    : "This starts soon, so it can't be cancelled once you confirm.";
}
