import { useMutation } from '@tanstack/react-query';

import type { CreateBookingBody } from '@/api/generated/api.schemas';
import { createBooking } from '@/api/generated/bookings';

export function useCreateBooking() {
  return useMutation({
    mutationFn: (body: CreateBookingBody) => createBooking(body),
    meta: { errorToast: false },
  });
}
