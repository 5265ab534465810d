import { useMutation } from '@tanstack/react-query';

import type { CrewMatch } from '@/api/generated/api.schemas';
import { correctCrewResult } from '@/api/generated/crews';

export function useCorrectResult(resultId: string) {
  return useMutation({
    mutationFn: (match: CrewMatch) => correctCrewResult(resultId, match),
    meta: { errorToast: false },
  });
}
