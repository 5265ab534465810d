import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isConnectionError } from '@/api/errorText';
import type { Booking, CreateBookingBody } from '@/api/generated/api.schemas';
import { createBooking } from '@/api/generated/bookings';

import { UPCOMING_BOOKINGS_KEY } from './useUpcomingBookings';

function replaceHold(bookings: Booking[], hold: Booking): Booking[] {
  const others = bookings.filter(
    ({ clubId, status }) => clubId !== hold.clubId || status !== 'pending',
  );
  return [...others, hold].sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
}

export function useCreateBooking() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CreateBookingBody) => createBooking(body),
    // The grid can be refetched before this list, and would show the new hold as someone else's.
    onSuccess: (hold) => {
      queryClient.setQueryData<Booking[]>(
        UPCOMING_BOOKINGS_KEY,
        (bookings) => bookings && replaceHold(bookings, hold),
      );
    },
    // A request whose response was lost may still have made the hold.
    onError: (error) => {
      if (isConnectionError(error)) {
        void queryClient.invalidateQueries({ queryKey: UPCOMING_BOOKINGS_KEY });
      }
    },
    meta: { errorToast: false },
  });
}
