import { EmptyState, Screen } from '@/shared/components';

export function CrewsScreen() {
  return (
    <Screen header="large" title="Crews">
      <EmptyState title="Nothing here yet" />
    </Screen>
  );
}
