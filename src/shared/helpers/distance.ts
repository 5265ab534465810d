import { getLocales } from 'expo-localization';

import { formatNumber } from './numbers';

/** A club within this distance counts as local. */
export const MAX_LOCAL_DISTANCE_METERS = 50_000;

const METERS_PER_MILE = 1609.344;
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

const phoneRegionCode = getLocales()[0]?.regionCode ?? 'US';

/** "0.8 mi" or "12 km", in the unit that the region uses on road signs. */
export function formatDistance(meters: number, regionCode = phoneRegionCode): string {
  const usesMiles = MILE_REGION_CODES.includes(regionCode);
  const distance = Math.max(0.1, meters / (usesMiles ? METERS_PER_MILE : 1000));
  const text = distance < 9.95 ? distance.toFixed(1) : formatNumber(Math.round(distance));
  return `${text} ${usesMiles ? 'mi' : 'km'}`;
}
