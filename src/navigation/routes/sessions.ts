import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SessionList: { clubId: string };
      SessionDetail: { sessionId: string };
      ConsoleSessions: { clubId: string };
    }
  }
}

export const sessionRoutes: StackRoutes = {};
