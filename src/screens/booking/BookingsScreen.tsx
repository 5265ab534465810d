import { EmptyState } from '@/shared/components';

export function BookingsScreen() {
  return <EmptyState title="No bookings yet" />;
}
