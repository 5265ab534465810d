import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { CourtSearch } from '@/components/booking/CourtSearch';
import type { MainTabParamList } from '@/navigation/types';
import { ChipGroup, Screen } from '@/shared/components';
import { OpenPlayList } from '@/shared/sessions/OpenPlayList';

const VIEW_OPTIONS = [
  { value: 'sessions', label: 'Open play' },
  { value: 'courts', label: 'Find a court' },
] as const;

export function PlayScreen({ route, navigation }: BottomTabScreenProps<MainTabParamList, 'Play'>) {
  const view = route.params?.view ?? 'sessions';
  return (
    <Screen
      header="large"
      title="Play"
      scroll={false}
      pinned={
        <ChipGroup
          label="What to play"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(newView) => navigation.setParams({ view: newView })}
        />
      }
    >
      {view === 'courts' ? <CourtSearch /> : <OpenPlayList />}
    </Screen>
  );
}
