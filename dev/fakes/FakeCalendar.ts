import type { Calendar, CalendarEvent } from '@/services/types';

export class FakeCalendar implements Calendar {
  readonly events: CalendarEvent[] = [];

  async addEvent(event: CalendarEvent) {
    this.events.push(event);
    return true;
  }
}
