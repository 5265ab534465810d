import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CreateClosureBody } from '@/api/generated/api.schemas';
import { createClosure } from '@/api/generated/closures';

import { useScheduleChange } from '../useScheduleChange';

export function useCreateClosure(clubId: string, onApplied: () => void) {
  const [id] = useState(randomUUID);
  return useScheduleChange(
    (body: CreateClosureBody, confirmed) => createClosure(clubId, { id, ...body, confirmed }),
    onApplied,
  );
}
