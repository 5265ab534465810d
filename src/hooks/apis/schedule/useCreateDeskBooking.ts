import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CreateDeskBookingBody } from '@/api/generated/api.schemas';
import { createDeskBooking } from '@/api/generated/schedule';

export function useCreateDeskBooking(clubId: string) {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (body: CreateDeskBookingBody) => createDeskBooking(clubId, { id, ...body }),
  });
}
