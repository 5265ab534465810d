import type { Reminder, ReminderScheduler } from '@/services/types';

export class FakeReminderScheduler implements ReminderScheduler {
  remindersByGroup: Record<string, Reminder[]> = {};

  async replaceGroup(group: string, reminders: Reminder[]) {
    this.remindersByGroup[group] = reminders;
  }

  async clear() {
    this.remindersByGroup = {};
  }
}
