import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CrewRoom: { crewId: string };
      JoinCrew: { inviteCode?: string } | undefined;
      RecordMatch: { crewId: string; playerIds?: string[] };
    }
  }
}

export const crewRoutes: StackRoutes = {};
