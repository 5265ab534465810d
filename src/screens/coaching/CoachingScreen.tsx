import { EmptyState } from '@/shared/components';

export function CoachingScreen() {
  return <EmptyState title="No lessons yet" />;
}
