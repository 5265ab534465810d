import { z } from 'zod';

import { ungroupOpeningHours } from '@/shared/helpers/openingHours';
import { createParsedSchema, createRequiredTextSchema, timeSchema } from '@/shared/helpers/schemas';

import { parseCoordinates } from './coordinates';

export const MAX_COURT_COUNT = 64;
const MAX_ADDRESS_LENGTH = 200;

export const clubDetailsSchema = z.object({
  name: createRequiredTextSchema("Enter the club's name."),
  address: createRequiredTextSchema('Enter the street address.', MAX_ADDRESS_LENGTH),
  city: createRequiredTextSchema('Enter the city.'),
  coordinates: createParsedSchema(
    parseCoordinates,
    'Enter the latitude, then the longitude, like 30.2672, -97.7431.',
  ),
});

export const clubRegionSchema = z.object({
  timezone: z.string().min(1, 'Pick a time zone.'),
  currency: z.string().min(1, 'Pick a currency.'),
});

/** The form holds groups of weekdays, and the output is the API's list of days. */
export const openingHoursSchema = z.object({
  openingHours: z
    .array(z.object({ weekdays: z.array(z.number()), opens: timeSchema, closes: timeSchema }))
    .transform(ungroupOpeningHours)
    .refine((days) => days.length > 0, 'Pick at least one day.'),
});
