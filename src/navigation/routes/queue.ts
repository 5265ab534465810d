import { LiveQueueScreen } from '@/screens/queue/LiveQueueScreen';
import { QueueBoardScreen } from '@/screens/queue/QueueBoardScreen';
import { RunQueueScreen } from '@/screens/queue/RunQueueScreen';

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

export const queueRoutes: StackRoutes = {
  LiveQueue: { component: LiveQueueScreen, path: 'queue/:sessionId' },
  RunQueue: { component: RunQueueScreen, path: 'queue/:sessionId/run' },
  QueueBoard: {
    component: QueueBoardScreen,
    path: 'queue/:sessionId/board',
    options: { orientation: 'landscape' },
  },
};
