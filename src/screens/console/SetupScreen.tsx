import { useNavigation } from '@react-navigation/native';

import {
  formatCourtSummary,
  formatHoursSummary,
  formatLimitSummary,
  formatPriceSummary,
} from '@/components/console/consoleText';
import type { ScreenProps } from '@/navigation/types';
import { ListCard, ListRow, Screen } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';

const TITLE = 'Courts, hours and prices';

export function SetupScreen({ route: { params } }: ScreenProps<'ConsoleSetup'>) {
  const navigation = useNavigation();
  return (
    <StaffClubLoader clubId={params.clubId} title={TITLE}>
      {(club) => (
        <Screen title={TITLE} subtitle={club.name}>
          <ListCard>
            <ListRow
              icon="view-grid-outline"
              title="Courts"
              subtitle={formatCourtSummary(club)}
              onPress={() => navigation.navigate('ConsoleCourts', params)}
            />
            <ListRow
              icon="clock-outline"
              title="Opening hours"
              subtitle={formatHoursSummary(club)}
              onPress={() => navigation.navigate('ConsoleHours', params)}
            />
            <ListRow
              icon="tag-outline"
              title="Prices"
              subtitle={formatPriceSummary(club)}
              onPress={() => navigation.navigate('ConsolePrices', params)}
            />
            <ListRow
              icon="calendar-range"
              title="Booking limits"
              subtitle={formatLimitSummary(club)}
              onPress={() => navigation.navigate('ConsoleLimits', params)}
            />
          </ListCard>
        </Screen>
      )}
    </StaffClubLoader>
  );
}
