import { useEffect } from 'react';

import type { UpcomingItem } from '@/api/generated/api.schemas';
import { getServerNow, toPhoneTime } from '@/api/serverClock';
import { getSubjectPath } from '@/api/subjectPaths';
import { useServices } from '@/services/ServicesContext';
import type { Reminder } from '@/services/types';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { joinDetails } from '@/shared/helpers/text';

import { useUpcoming } from './apis/account/useUpcoming';
import { usePermission } from './usePermission';

const REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;

function getReminderTime({ start }: UpcomingItem): number {
  return Date.parse(start) - REMINDER_LEAD_TIME_MS;
}

function createReminder(item: UpcomingItem): Reminder {
  const { id, type } = item;
  return {
    id,
    title: `In an hour: ${item.title}`,
    body: joinDetails(item.clubName, formatClubTimeRange(item.start, item.end)),
    path: getSubjectPath({ id, type: type === 'lesson' ? 'coachRequest' : type }),
    triggerAt: toPhoneTime(getReminderTime(item)),
  };
}

/** Keeps one reminder for each upcoming item, so whatever leaves that list loses its reminder. */
export function useReminderSync(): void {
  const { reminderScheduler } = useServices();
  const { data: items } = useUpcoming();
  const isPermitted = usePermission('pushGateway').status === 'granted';

  useEffect(() => {
    if (items !== undefined && isPermitted) {
      const futureItems = items.filter((item) => getReminderTime(item) > getServerNow());
      void reminderScheduler.replaceGroup('upcoming', futureItems.map(createReminder));
    }
  }, [isPermitted, items, reminderScheduler]);
}
