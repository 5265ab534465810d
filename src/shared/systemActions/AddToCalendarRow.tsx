import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import type { CalendarEvent } from '@/services/types';
import { ListRow } from '@/shared/components';

export function AddToCalendarRow({ event }: { event: CalendarEvent }) {
  const addToCalendar = useAddToCalendar();
  return (
    <ListRow
      icon="calendar-plus"
      title="Add to calendar"
      onPress={() => void addToCalendar(event)}
    />
  );
}
