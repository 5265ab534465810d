import { CoachInboxScreen } from '@/screens/coaching/CoachInboxScreen';
import { CoachListScreen } from '@/screens/coaching/CoachListScreen';
import { CoachProfileScreen } from '@/screens/coaching/CoachProfileScreen';
import { CoachRequestDetailScreen } from '@/screens/coaching/CoachRequestDetailScreen';
import { ProposeLessonTimeScreen } from '@/screens/coaching/ProposeLessonTimeScreen';
import { RequestLessonScreen } from '@/screens/coaching/RequestLessonScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CoachList: { clubId: string };
      RequestLesson: { coachId: string };
      CoachProfile: { coachId: string };
      CoachInbox: undefined;
      CoachRequestDetail: { requestId: string };
      ProposeLessonTime: { requestId: string };
    }
  }
}

export const coachingRoutes: StackRoutes = {
  CoachList: { component: CoachListScreen, path: 'clubs/:clubId/coaches' },
  RequestLesson: { component: RequestLessonScreen, path: 'coaches/:coachId/request' },
  CoachProfile: { component: CoachProfileScreen, path: 'coaches/:coachId/edit' },
  CoachInbox: { component: CoachInboxScreen, path: 'coach-inbox' },
  CoachRequestDetail: { component: CoachRequestDetailScreen, path: 'coach-requests/:requestId' },
  ProposeLessonTime: {
    component: ProposeLessonTimeScreen,
    path: 'coach-requests/:requestId/propose',
  },
};
