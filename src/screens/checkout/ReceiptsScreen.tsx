import { EmptyState } from '@/shared/components';

export function ReceiptsScreen() {
  return <EmptyState title="No receipts yet" />;
}
