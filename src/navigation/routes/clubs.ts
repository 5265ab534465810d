import { ClubDetailScreen } from '@/screens/clubs/ClubDetailScreen';
import { CreateClubScreen } from '@/screens/clubs/CreateClubScreen';
import { FindClubsScreen } from '@/screens/clubs/FindClubsScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      FindClubs: undefined;
      ClubDetail: { clubId: string };
      CreateClub: undefined;
    }
  }
}

export const clubRoutes: StackRoutes = {
  FindClubs: { component: FindClubsScreen, path: 'clubs' },
  ClubDetail: { component: ClubDetailScreen, path: 'clubs/:clubId' },
  CreateClub: { component: CreateClubScreen, path: 'create-club' },
};
