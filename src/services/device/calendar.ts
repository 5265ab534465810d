// This entry point opens the system's event form without access to the user's calendars.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '../types';

export const deviceCalendar: Calendar = {
  async addEvent({ title, start, end, location }) {
    // Before iOS 17 the form needs the permission too.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      await requestCalendarPermissionsAsync();
    }
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(start),
      endDate: new Date(end),
    });
    return action === CalendarDialogResultActions.saved;
  },
};
