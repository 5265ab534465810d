import { useState } from 'react';

import type { CourtSearchCriteria } from '@/hooks/apis/booking/useCourtSearch';
import { fromCalendarDate } from '@/shared/helpers/dates';
import { useNow } from '@/shared/hooks/useNow';

import { createInitialCriteria } from './searchCriteria';

/** A tab stays mounted for days, so the criteria follow the clock until the user sets them. */
export function useSearchCriteria() {
  const now = useNow();
  const today = fromCalendarDate(now);
  const [userCriteria, setCriteria] = useState<CourtSearchCriteria | null>(null);
  const isCurrent = userCriteria !== null && userCriteria.date >= today;
  const criteria = isCurrent ? userCriteria : createInitialCriteria(new Date(now));
  return { today, criteria, setCriteria };
}
