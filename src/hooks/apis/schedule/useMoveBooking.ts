import { useMutation } from '@tanstack/react-query';

import { moveBooking } from '@/api/generated/schedule';

export function useMoveBooking(bookingId: string) {
  return useMutation({
    mutationFn: (courtId: string) => moveBooking(bookingId, { courtId }),
    meta: { errorToast: false },
  });
}
