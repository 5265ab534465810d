import { z } from 'zod';

import { formatMoneyInput, getCurrencyExponent, parseMoney } from './money';
import { formatNumber, parseDecimal } from './numbers';
import { formatSkill, MAX_SKILL, MIN_SKILL } from './skill';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

/** A schema from typed text to a value; `parseText` returns null to report `message`. */
export function createParsedSchema<Value>(
  parseText: (text: string) => Value | null,
  message: string,
) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

export function createOptionalTextSchema(maxLength = MAX_NOTE_LENGTH) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(emptyMessage: string, maxLength = MAX_NAME_LENGTH) {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

export function getMoneyFormatMessage(currency: string): string {
  const example = formatMoneyInput(1250, currency);
  return getCurrencyExponent(currency) === 0
    ? `Enter a whole amount, like ${example}.`
    : `Enter an amount like ${example}.`;
}

/** Typed major units to minor units. */
export function createMoneySchema(currency: string) {
  return createParsedSchema((text) => parseMoney(text, currency), getMoneyFormatMessage(currency));
}

export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return createParsedSchema(
    (text) => (/^[-+]?\d+$/.test(text.trim()) ? Number(text) : null),
    message,
  ).pipe(z.number().min(min, message).max(max, message));
}

const SKILL_MESSAGE = `Enter a rating from ${formatSkill(MIN_SKILL)} to ${formatSkill(MAX_SKILL)}.`;

export const skillSchema = createParsedSchema(parseDecimal, SKILL_MESSAGE).pipe(
  z.number().min(MIN_SKILL, SKILL_MESSAGE).max(MAX_SKILL, SKILL_MESSAGE),
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const dateSchema = z.iso.date('Pick a date.');

export const timeSchema = z.iso.time('Pick a time.');
