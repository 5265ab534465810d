import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CrewMatch } from '@/api/generated/api.schemas';
import { recordCrewResult } from '@/api/generated/crews';

export function useRecordResult(crewId: string) {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (match: CrewMatch) => recordCrewResult(crewId, { id, ...match }),
    meta: { errorToast: false },
  });
}
