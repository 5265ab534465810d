import { deactivateCourt } from '@/api/generated/closures';

import { useScheduleChange } from '../useScheduleChange';

export function useDeactivateCourt(courtId: string, onApplied: () => void) {
  return useScheduleChange<void>(
    (_, confirmed) => deactivateCourt(courtId, { confirmed }),
    onApplied,
  );
}
