import { useState } from 'react';

import { BalanceList } from '@/components/desk/BalanceList';
import { DeskEventList } from '@/components/desk/DeskEventList';
import { useClub } from '@/hooks/apis/clubs/useClub';
import type { ScreenProps } from '@/navigation/types';
import { ChipGroup, type ChipOption, Screen, ScreenLoader } from '@/shared/components';

type DeskView = 'due' | 'owed' | 'activity';

const VIEW_OPTIONS: ChipOption<DeskView>[] = [
  { value: 'due', label: 'To collect' },
  { value: 'owed', label: 'To return' },
  { value: 'activity', label: 'Activity' },
];

export function ConsolePaymentsScreen({ route }: ScreenProps<'ConsolePayments'>) {
  const clubQuery = useClub(route.params.clubId);
  const [view, setView] = useState<DeskView>(route.params.view === 'owed' ? 'owed' : 'due');

  return (
    <ScreenLoader query={clubQuery} title="Payments" skeleton="list">
      {(club) => (
        <Screen
          title="Payments"
          subtitle={club.name}
          scroll={false}
          pinned={<ChipGroup label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />}
        >
          {view === 'activity' ? (
            <DeskEventList club={club} />
          ) : (
            <BalanceList club={club} settlement={view} />
          )}
        </Screen>
      )}
    </ScreenLoader>
  );
}
