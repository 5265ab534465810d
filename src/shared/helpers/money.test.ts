import {
  formatMoney,
  formatMoneyCompact,
  formatMoneyInput,
  formatPrice,
  getCurrencySymbol,
  parseMoney,
} from './money';

test.each([
  [4200, 'USD', '$42.00'],
  [123456, 'EUR', '€1,234.56'],
  [1500, 'JPY', '¥1,500'],
  [1500, 'KWD', 'KWD\u00a01.500'],
  [150000, 'HUF', 'HUF\u00a01,500.00'],
  [-2100, 'USD', '−$21.00'],
])('formatMoney formats %i %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test.each([
  [1000, '$10'],
  [1250, '$12.50'],
])('formatMoneyCompact formats %i as %s', (amount, expectedText) => {
  expect(formatMoneyCompact(amount, 'USD')).toBe(expectedText);
});

test('formatPrice formats 0 as Free', () => {
  expect(formatPrice(0, 'USD')).toBe('Free');
});

test('formatMoneyInput omits the symbol and digit grouping', () => {
  expect(formatMoneyInput(123450, 'USD')).toBe('1234.50');
});

test.each([
  ['USD', '$'],
  ['CHF', 'CHF'],
])('getCurrencySymbol returns the prefix of %s', (currency, expectedSymbol) => {
  expect(getCurrencySymbol(currency)).toBe(expectedSymbol);
});

test.each([
  ['12,50', 'USD', 1250],
  ['12.5', 'USD', 1250],
  [' 12 ', 'USD', 1200],
  ['.5', 'USD', 50],
  ['19.99', 'USD', 1999],
  ['1500', 'JPY', 1500],
  ['1.250', 'KWD', 1250],
])('parseMoney parses "%s" in %s as %i', (text, currency, expectedAmount) => {
  expect(parseMoney(text, currency)).toBe(expectedAmount);
});

test.each(['', '.', '-5', 'ten', '1,250', '1.2.3', '1e3'])('parseMoney rejects "%s"', (text) => {
  expect(parseMoney(text, 'USD')).toBeNull();
});
