import { BookingDetailScreen } from '@/screens/booking/BookingDetailScreen';
import { CourtAvailabilityScreen } from '@/screens/booking/CourtAvailabilityScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `time` is a time of day to scroll to, such as "18:30". */
      CourtAvailability: { clubId: string; date?: string; time?: string };
      BookingDetail: { bookingId: string };
    }
  }
}

export const bookingRoutes: StackRoutes = {
  CourtAvailability: { component: CourtAvailabilityScreen, path: 'clubs/:clubId/courts' },
  BookingDetail: { component: BookingDetailScreen, path: 'bookings/:bookingId' },
};
