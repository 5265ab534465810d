import { useServices } from '@/services/ServicesContext';
import type { CalendarEvent } from '@/services/types';
import { showErrorToast, showSuccessToast } from '@/shared/helpers/toast';

export function useAddToCalendar() {
  const { calendar } = useServices();
  return async (event: CalendarEvent) => {
    try {
      if (await calendar.addEvent(event)) {
        showSuccessToast('Added to your calendar');
      }
    } catch {
      showErrorToast("Couldn't open your calendar");
    }
  };
}
