import { useMutation } from '@tanstack/react-query';

import { cancelBooking } from '@/api/generated/bookings';

export function useCancelBooking(bookingId: string) {
  return useMutation({ mutationFn: () => cancelBooking(bookingId), meta: { errorToast: false } });
}
