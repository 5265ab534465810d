import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Booking, PageBooking } from '@/api/generated/api.schemas';
import { getBooking } from '@/api/generated/bookings';

import { PAST_BOOKINGS_KEY } from './usePastBookings';
import { UPCOMING_BOOKINGS_KEY } from './useUpcomingBookings';

function findListedBooking(queryClient: QueryClient, bookingId: string): Booking | undefined {
  const upcoming = queryClient.getQueryData<Booking[]>(UPCOMING_BOOKINGS_KEY) ?? [];
  const past = queryClient.getQueryData<InfiniteData<PageBooking>>(PAST_BOOKINGS_KEY);
  const bookings = [...upcoming, ...(past?.pages.flatMap((page) => page.items) ?? [])];
  return bookings.find(({ id }) => id === bookingId);
}

/** Starts from the cached lists, so a booking opens at once and offline. */
export function useBooking(bookingId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['booking', bookingId],
    queryFn: () => getBooking(bookingId),
    initialData: () => findListedBooking(queryClient, bookingId),
    initialDataUpdatedAt: 0,
  });
}
