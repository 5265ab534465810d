import { ClubDetailsScreen } from '@/screens/console/ClubDetailsScreen';
import { CourtsScreen } from '@/screens/console/CourtsScreen';
import { FeaturesScreen } from '@/screens/console/FeaturesScreen';
import { HoursScreen } from '@/screens/console/HoursScreen';
import { LimitsScreen } from '@/screens/console/LimitsScreen';
import { PricesScreen } from '@/screens/console/PricesScreen';
import { SetupScreen } from '@/screens/console/SetupScreen';
import { MemberHistoryScreen } from '@/screens/people/MemberHistoryScreen';
import { MemberPointsScreen } from '@/screens/people/MemberPointsScreen';
import { MemberScreen } from '@/screens/people/MemberScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConsoleClubDetails: { clubId: string };
      ConsoleCourts: { clubId: string };
      ConsoleFeatures: { clubId: string };
      ConsoleHours: { clubId: string };
      ConsoleLimits: { clubId: string };
      ConsolePrices: { clubId: string };
      ConsoleSetup: { clubId: string };
      ConsoleMemberHistory: { clubId: string; userId: string };
      ConsoleMemberPoints: { clubId: string; userId: string };
      ConsoleMember: { clubId: string; userId: string };
      ConsolePeople: { clubId: string };
    }
  }
}

export const consoleRoutes: StackRoutes = {
  ConsoleClubDetails: { component: ClubDetailsScreen, path: 'console/:clubId/details' },
  ConsoleCourts: { component: CourtsScreen, path: 'console/:clubId/courts' },
  ConsoleFeatures: { component: FeaturesScreen, path: 'console/:clubId/features' },
  ConsoleHours: { component: HoursScreen, path: 'console/:clubId/hours' },
  ConsoleLimits: { component: LimitsScreen, path: 'console/:clubId/limits' },
  ConsolePrices: { component: PricesScreen, path: 'console/:clubId/prices' },
  ConsoleSetup: { component: SetupScreen, path: 'console/:clubId/setup' },
  ConsoleMemberHistory: {
    component: MemberHistoryScreen,
    path: 'console/:clubId/people/:userId/history',
  },
  ConsoleMemberPoints: {
    component: MemberPointsScreen,
    path: 'console/:clubId/people/:userId/points',
  },
  ConsoleMember: { component: MemberScreen, path: 'console/:clubId/people/:userId' },
  ConsolePeople: { component: PeopleScreen, path: 'console/:clubId/people' },
};
