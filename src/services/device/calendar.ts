// The system's own event form needs no calendar permission; only this entry point offers it.
import { CalendarDialogResultActions, createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { Calendar } from '../types';

export const deviceCalendar: Calendar = {
  async addEvent({ title, start, end, location }) {
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(start),
      endDate: new Date(end),
    });
    return action === CalendarDialogResultActions.saved;
  },
};
