import type { DailyRevenue } from '@/api/generated/api.schemas';
import { formatDate } from '@/shared/helpers/dates';

export type RevenueBar = { label: string; axisLabel: string; amount: number };

export function createDailyBars(days: DailyRevenue[]): RevenueBar[] {
  const axisPattern = days.length <= 7 ? 'EEE' : 'MMM d';
  return days.map(({ date, totals }) => ({
    label: formatDate(date),
    axisLabel: formatDate(date, axisPattern),
    amount: totals.net,
  }));
}

export function createMonthlyBars(days: DailyRevenue[]): RevenueBar[] {
  const bars: RevenueBar[] = [];
  for (const { date, totals } of days) {
    const label = formatDate(date, 'MMMM');
    const lastBar = bars.at(-1);
    if (lastBar?.label === label) lastBar.amount += totals.net;
    else bars.push({ label, axisLabel: formatDate(date, 'MMM'), amount: totals.net });
  }
  return bars;
}

/** Rounds a positive amount up to an axis limit whose half is also a round number. */
export function roundUpAxisLimit(amount: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(amount));
  const factor = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find((value) => value * magnitude >= amount);
  return Math.round((factor ?? 10) * magnitude);
}
