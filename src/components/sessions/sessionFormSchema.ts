import { z } from 'zod';

import type { Club, CreateSessionBody, SessionDetail } from '@/api/generated/api.schemas';
import { getTimePart } from '@/shared/helpers/clubTime';
import { addDaysToDate, getDatePart } from '@/shared/helpers/dates';
import { formatMoneyInput } from '@/shared/helpers/money';
import {
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  dateSchema,
  timeSchema,
} from '@/shared/helpers/schemas';
import { MAX_SKILL, MIN_SKILL } from '@/shared/helpers/skill';

const MAX_CAPACITY = 500;

export function createSessionFormSchema(currency: string) {
  return z
    .object({
      title: createRequiredTextSchema('Give the session a name.'),
      format: createRequiredTextSchema('Enter a format, like Doubles.'),
      date: dateSchema,
      startTime: timeSchema,
      endTime: timeSchema,
      weekCount: z.number(),
      courtIds: z.array(z.string()),
      capacity: createIntegerSchema(1, MAX_CAPACITY),
      price: createMoneySchema(currency),
      skillMin: z.number(),
      skillMax: z.number(),
      mixesFoursomes: z.boolean(),
    })
    .refine(({ skillMin, skillMax }) => skillMin <= skillMax, {
      path: ['skillMax'],
      message: "This can't be below the lowest level.",
    })
    .transform(({ mixesFoursomes, ...fields }): CreateSessionBody => ({
      ...fields,
      rotation: mixesFoursomes ? 'interleaved' : 'fifo',
    }));
}

export type SessionFormValues = z.input<ReturnType<typeof createSessionFormSchema>>;

export function getNewSessionValues(club: Club, date?: string): SessionFormValues {
  return {
    title: '',
    format: 'Doubles',
    date: date ?? addDaysToDate(club.today, 1),
    startTime: '09:00',
    endTime: '11:00',
    weekCount: 1,
    courtIds: [],
    capacity: '16',
    price: '',
    skillMin: MIN_SKILL,
    skillMax: MAX_SKILL,
    mixesFoursomes: false,
  };
}

export function getSessionValues(session: SessionDetail): SessionFormValues {
  return {
    title: session.title,
    format: session.format,
    date: getDatePart(session.start),
    startTime: getTimePart(session.start),
    endTime: getTimePart(session.end),
    weekCount: 1,
    courtIds: session.courts.map(({ id }) => id),
    capacity: String(session.capacity),
    price: formatMoneyInput(session.price, session.currency),
    skillMin: session.skillMin,
    skillMax: session.skillMax,
    mixesFoursomes: session.rotation === 'interleaved',
  };
}
