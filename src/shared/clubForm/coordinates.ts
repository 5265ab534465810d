import type { Coordinates } from '@/services/types';
import { parseDecimal } from '@/shared/helpers/numbers';

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)\s*°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}(?:\s*([NS]))?[\s,;]+${DEGREES}(?:\s*([EW]))?\)?$`,
);

function parseDegrees(text: string, isNegative: boolean, limit: number): number | null {
  const degrees = parseDecimal(text);
  if (degrees === null || Math.abs(degrees) > limit) return null;
  return isNegative ? -Math.abs(degrees) : degrees;
}

/** Parses decimal degrees as maps apps copy them: "30.26, -97.74" or "30.26° N, 97.74° W". */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase().replaceAll('−', '-'));
  if (!match) return null;

  const [, latText = '', latHemisphere, lngText = '', lngHemisphere] = match;
  const lat = parseDegrees(latText, latHemisphere === 'S', 90);
  const lng = parseDegrees(lngText, lngHemisphere === 'W', 180);
  return lat === null || lng === null ? null : { lat, lng };
}

/** Five decimals locate a point to about one meter. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
