import type { StackRoutes } from '../types';
import { accountRoutes } from './account';
import { bookingRoutes } from './booking';
import { checkoutRoutes } from './checkout';
import { clubRoutes } from './clubs';
import { coachingRoutes } from './coaching';
import { consoleRoutes } from './console';
import { crewRoutes } from './crews';
import { queueRoutes } from './queue';
import { scheduleRoutes } from './schedule';
import { sessionRoutes } from './sessions';

/** Every screen that opens above the tabs. */
export const stackRoutes: StackRoutes = {
  ...accountRoutes,
  ...bookingRoutes,
  ...checkoutRoutes,
  ...clubRoutes,
  ...coachingRoutes,
  ...consoleRoutes,
  ...crewRoutes,
  ...queueRoutes,
  ...scheduleRoutes,
  ...sessionRoutes,
};
