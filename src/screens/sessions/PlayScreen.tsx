import { EmptyState, Screen } from '@/shared/components';

export function PlayScreen() {
  return (
    <Screen header="large" title="Play">
      <EmptyState title="Nothing here yet" />
    </Screen>
  );
}
