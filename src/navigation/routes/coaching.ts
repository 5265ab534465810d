import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CoachList: { clubId: string };
      CoachInbox: undefined;
      CoachRequestDetail: { requestId: string };
    }
  }
}

export const coachingRoutes: StackRoutes = {};
