import { EmptyState } from '@/shared/components';

export function GamesScreen() {
  return <EmptyState title="No games yet" />;
}
