import type { OpeningHours } from '@/api/generated/api.schemas';

import { formatTimeCompact } from './clubTime';
import { WEEKDAYS } from './dates';

/** The weekdays that share one opening and closing time. */
export type HoursGroup = { weekdays: number[]; opens: string; closes: string };

/** Groups equal hours, in display order from Monday. */
export function groupOpeningHours(openingHours: OpeningHours[]): HoursGroup[] {
  const groups: HoursGroup[] = [];
  const days = WEEKDAYS.flatMap((weekday) => openingHours.filter((day) => day.weekday === weekday));
  for (const { weekday, opens, closes } of days) {
    const group = groups.find((other) => other.opens === opens && other.closes === closes);
    if (group) group.weekdays.push(weekday);
    else groups.push({ weekdays: [weekday], opens, closes });
  }
  return groups;
}

export function ungroupOpeningHours(groups: HoursGroup[]): OpeningHours[] {
  return groups.flatMap(({ weekdays, opens, closes }) =>
    weekdays.map((weekday) => ({ weekday, opens, closes })),
  );
}

export function listClosedWeekdays(groups: HoursGroup[]): number[] {
  return WEEKDAYS.filter((weekday) => !groups.some((group) => group.weekdays.includes(weekday)));
}

/** "6 AM–10 PM" or "Open 24 hours". */
export function formatHours({ opens, closes }: Pick<OpeningHours, 'opens' | 'closes'>): string {
  if (opens === closes) return 'Open 24 hours';
  return `${formatTimeCompact(opens)}–${formatTimeCompact(closes)}`;
}
