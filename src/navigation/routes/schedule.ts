import { ClosuresScreen } from '@/screens/schedule/ClosuresScreen';
import { CreateClosureScreen } from '@/screens/schedule/CreateClosureScreen';
import { DeskBookingScreen } from '@/screens/schedule/DeskBookingScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConsoleSchedule: { clubId: string; date?: string };
      DeskBooking: { clubId: string; date: string; courtId: string; start: string; end: string };
      Closures: { clubId: string };
      CreateClosure: { clubId: string; date?: string };
    }
  }
}

export const scheduleRoutes: StackRoutes = {
  ConsoleSchedule: { component: ScheduleScreen, path: 'console/:clubId/schedule' },
  DeskBooking: { component: DeskBookingScreen, path: 'console/:clubId/schedule/book' },
  Closures: { component: ClosuresScreen, path: 'console/:clubId/closures' },
  CreateClosure: { component: CreateClosureScreen, path: 'console/:clubId/closures/new' },
};
