import { useMutation } from '@tanstack/react-query';

import { setBookingNoShow } from '@/api/generated/schedule';

export function useSetNoShow(bookingId: string) {
  return useMutation({
    mutationFn: (noShow: boolean) => setBookingNoShow(bookingId, { noShow }),
    meta: { errorToast: false },
  });
}
