import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LiveQueue: { sessionId: string };
      RunQueue: { sessionId: string };
      QueueBoard: { sessionId: string };
    }
  }
}

export const queueRoutes: StackRoutes = {};
