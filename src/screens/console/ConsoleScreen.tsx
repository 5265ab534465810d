import { EmptyState, Screen } from '@/shared/components';

export function ConsoleScreen() {
  return (
    <Screen header="large" title="Console">
      <EmptyState title="Nothing here yet" />
    </Screen>
  );
}
