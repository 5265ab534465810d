import type { DeskPayment } from '@/api/generated/api.schemas';
import { formatClubDay, formatClubTime } from '@/shared/helpers/clubTime';

/** A player has no name before finishing their profile, or after deleting their account. */
export function getPayerName({ playerName }: { playerName: string | null }): string {
  return playerName ?? 'Unnamed player';
}

/** "Today, 5:30 PM" */
export function formatPaymentStart({ start }: DeskPayment): string {
  return `${formatClubDay(start)}, ${formatClubTime(start)}`;
}
