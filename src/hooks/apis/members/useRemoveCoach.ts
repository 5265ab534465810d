import { removeCoach } from '@/api/generated/coaches';

import { useScheduleChange } from '../useScheduleChange';

export function useRemoveCoach(onApplied: () => void) {
  return useScheduleChange(
    (coachId: string, confirmed) => removeCoach(coachId, { confirmed }),
    onApplied,
  );
}
