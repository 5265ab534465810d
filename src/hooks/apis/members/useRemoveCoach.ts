import { removeCoach } from '@/api/generated/coaches';
import { useScheduleChange } from '@/shared/scheduleImpact/useScheduleChange';

export function useRemoveCoach(onApplied: () => void) {
  return useScheduleChange(
    (coachId: string, confirmed) => removeCoach(coachId, { confirmed }),
    onApplied,
  );
}
