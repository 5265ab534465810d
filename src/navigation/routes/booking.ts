import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CourtAvailability: { clubId: string; date?: string };
      BookingDetail: { bookingId: string };
    }
  }
}

export const bookingRoutes: StackRoutes = {};
