import { ConsoleSessionsScreen } from '@/screens/sessions/ConsoleSessionsScreen';
import { CreateSessionScreen } from '@/screens/sessions/CreateSessionScreen';
import { EditSessionScreen } from '@/screens/sessions/EditSessionScreen';
import { SessionDetailScreen } from '@/screens/sessions/SessionDetailScreen';
import { SessionListScreen } from '@/screens/sessions/SessionListScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SessionList: { clubId: string };
      SessionDetail: { sessionId: string };
      ConsoleSessions: { clubId: string };
      CreateSession: { clubId: string; date?: string };
      EditSession: { sessionId: string };
    }
  }
}

export const sessionRoutes: StackRoutes = {
  SessionList: { component: SessionListScreen, path: 'clubs/:clubId/sessions' },
  SessionDetail: { component: SessionDetailScreen, path: 'sessions/:sessionId' },
  ConsoleSessions: { component: ConsoleSessionsScreen, path: 'console/:clubId/sessions' },
  CreateSession: { component: CreateSessionScreen, path: 'console/:clubId/sessions/new' },
  EditSession: { component: EditSessionScreen, path: 'sessions/:sessionId/edit' },
};
