import { useMutation } from '@tanstack/react-query';

import type { Reservation, StaffCancellationBody } from '@/api/generated/api.schemas';
import { cancelBookingAsStaff, cancelLessonAsStaff } from '@/api/generated/schedule';

/** For a booking or a lesson. */
export function useCancelReservation({ kind, id }: Reservation) {
  const cancelAsStaff = kind === 'lesson' ? cancelLessonAsStaff : cancelBookingAsStaff;
  return useMutation({
    mutationFn: (body: StaffCancellationBody) => cancelAsStaff(id, body),
    meta: { errorToast: false },
  });
}
