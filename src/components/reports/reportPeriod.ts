import { endOfMonth, endOfYear, startOfMonth, startOfYear, subMonths, subYears } from 'date-fns';

import {
  addDaysToDate,
  formatDate,
  fromCalendarDate,
  toCalendarDate,
} from '@/shared/helpers/dates';

export type PeriodLength = 'last7Days' | 'last30Days' | 'month' | 'year';

/** `from` and `to` are club-local dates, both included. */
type ReportPeriod = { from: string; to: string; label: string };

function getRollingPeriod(today: string, dayCount: number, offset: number): ReportPeriod {
  const to = addDaysToDate(today, -dayCount * offset);
  const from = addDaysToDate(to, 1 - dayCount);
  return { from, to, label: `${formatDate(from, 'MMM d')} – ${formatDate(to, 'MMM d, yyyy')}` };
}

function getCalendarPeriod(start: Date, end: Date, today: string, pattern: string): ReportPeriod {
  const from = fromCalendarDate(start);
  const to = fromCalendarDate(end);
  return { from, to: to < today ? to : today, label: formatDate(from, pattern) };
}

/** `offset` counts periods back from the one that contains `today`. None ends after `today`. */
export function getReportPeriod(length: PeriodLength, today: string, offset: number): ReportPeriod {
  switch (length) {
    case 'last7Days':
      return getRollingPeriod(today, 7, offset);
    case 'last30Days':
      return getRollingPeriod(today, 30, offset);
    case 'month': {
      const date = subMonths(toCalendarDate(today), offset);
      return getCalendarPeriod(startOfMonth(date), endOfMonth(date), today, 'MMMM yyyy');
    }
    case 'year': {
      const date = subYears(toCalendarDate(today), offset);
      return getCalendarPeriod(startOfYear(date), endOfYear(date), today, 'yyyy');
    }
  }
}
