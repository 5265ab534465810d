import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConsoleSchedule: { clubId: string };
    }
  }
}

export const consoleRoutes: StackRoutes = {};
