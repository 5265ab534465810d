import type { ErrorBody } from './generated/api.schemas';

/** The user's name for each request field whose own name does not read as plain words. */
const FIELD_LABELS: Record<string, string> = {
  bookingWindowDays: 'booking window',
  cancelHours: 'cancellation notice',
  clubId: 'club',
  coachId: 'coach',
  courtCount: 'number of courts',
  courtId: 'court',
  courtIds: 'choice of courts',
  displayName: 'name',
  email: 'email address',
  lat: 'latitude',
  lng: 'longitude',
  maxActiveBookings: 'booking limit',
  minutes: 'duration',
  ratePerHour: 'hourly rate',
  redeemPoints: 'number of points',
  skill: 'skill rating',
  skillMax: 'highest skill',
  skillMin: 'lowest skill',
};

/** The limits of these fields are in minor units, which the user never sees. */
const MONEY_FIELD_PATTERN = /price|ratePerHour/i;

/** `field` can be a path, such as `openingHours[2].closes`; its first name identifies the input. */
function getFieldLabel(field: string): string {
  const [name = field] = field.split(/[.[]/);
  return FIELD_LABELS[name] ?? name.replace(/[A-Z]/g, ' $&').toLowerCase();
}

export function getInvalidValueText({ field, details = {} }: ErrorBody): string {
  if (field === undefined) {
    return "Something you entered isn't right. Check it and try again.";
  }
  const label = getFieldLabel(field);
  const { min, max, minLength, maxLength } = details;
  if (maxLength !== undefined) {
    const limit = minLength ? `${minLength} to ${maxLength}` : `at most ${maxLength}`;
    return `The ${label} must have ${limit} characters.`;
  }
  if (min !== undefined && max !== undefined && !MONEY_FIELD_PATTERN.test(field)) {
    return `The ${label} must be between ${min} and ${max}.`;
  }
  return `Check the ${label} and try again.`;
}
