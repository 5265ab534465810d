import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { CreateSessionBody } from '@/api/generated/api.schemas';
import { fromMinuteOfDay, toMinuteOfDay } from '@/shared/helpers/clubTime';

import type { SessionFormValues } from './sessionFormSchema';

/** Moves the end time by as much as the start time moves, which keeps the session's duration. */
export function useLinkedEndTime(
  form: UseFormReturn<SessionFormValues, unknown, CreateSessionBody>,
) {
  const { getValues, setValue, subscribe } = form;
  useEffect(() => {
    let previousStart = getValues('startTime');
    return subscribe({
      name: 'startTime',
      formState: { values: true },
      callback: ({ values: { startTime, endTime } }) => {
        const shiftMinutes = toMinuteOfDay(startTime) - toMinuteOfDay(previousStart);
        previousStart = startTime;
        if (shiftMinutes !== 0) {
          setValue('endTime', fromMinuteOfDay(toMinuteOfDay(endTime) + shiftMinutes));
        }
      },
    });
  }, [getValues, setValue, subscribe]);
}
