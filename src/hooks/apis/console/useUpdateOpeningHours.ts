import type { OpeningHours } from '@/api/generated/api.schemas';
import { updateOpeningHours } from '@/api/generated/closures';

import { useScheduleChange } from '../useScheduleChange';

export function useUpdateOpeningHours(clubId: string, onApplied: () => void) {
  return useScheduleChange(
    (openingHours: OpeningHours[], confirmed) =>
      updateOpeningHours(clubId, { openingHours, confirmed }),
    onApplied,
  );
}
