import { formatNumber } from './numbers';

const METERS_PER_MILE = 1609.344;
const MILE_REGION_PATTERN = /-(US|GB|LR|MM)\b/;

const phoneLocale = new Intl.DateTimeFormat().resolvedOptions().locale;

/** "0.8 mi" or "12 km", in the unit that the locale's region uses on road signs. */
export function formatDistance(meters: number, locale = phoneLocale): string {
  const usesMiles = MILE_REGION_PATTERN.test(locale);
  const distance = Math.max(0.1, meters / (usesMiles ? METERS_PER_MILE : 1000));
  const text = distance < 9.95 ? distance.toFixed(1) : formatNumber(Math.round(distance));
  return `${text} ${usesMiles ? 'mi' : 'km'}`;
}
