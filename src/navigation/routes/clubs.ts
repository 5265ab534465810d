import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ClubDetail: { clubId: string };
      CreateClub: undefined;
    }
  }
}

export const clubRoutes: StackRoutes = {};
