import {
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  emailSchema,
  skillSchema,
} from './schemas';

test('skillSchema accepts a decimal comma', () => {
  expect(skillSchema.parse('3,5')).toBe(3.5);
});

test.each(['', '1.9', '6', 'good'])('skillSchema rejects "%s" with the range', (text) => {
  expect(skillSchema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a rating from 2.0 to 5.5.',
  );
});

test('a money schema outputs minor units', () => {
  expect(createMoneySchema('EUR').parse('12,50')).toBe(1250);
});

test('a money schema asks for a whole amount when the exponent is 0', () => {
  expect(createMoneySchema('JPY').safeParse('12.5').error?.issues[0]?.message).toBe(
    'Enter a whole amount, like 1250.',
  );
});

test.each(['', '0', '65', '2.5'])('an integer schema rejects "%s" with the range', (text) => {
  expect(createIntegerSchema(1, 64).safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a whole number from 1 to 64.',
  );
});

test('a required text schema rejects whitespace', () => {
  expect(createRequiredTextSchema('Enter a name.').safeParse('  ').success).toBe(false);
});

test('emailSchema trims and lower-cases the address', () => {
  expect(emailSchema.parse('Pat.Lee@Example.com ')).toBe('pat.lee@example.com');
});
