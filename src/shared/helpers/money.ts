// ISO 4217 exponents other than 2. Intl cannot supply them: it reports CLDR's display digits,
// which differ from the server's minor units for currencies such as HUF and IDR.
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

export function getCurrencyExponent(currency: string): number {
  const match = Object.entries(CURRENCIES_BY_EXPONENT).find(([, currencies]) =>
    currencies.includes(currency),
  );
  return match ? Number(match[0]) : 2;
}

// Constructing a NumberFormat is slow on Hermes, and the availability grid formats every cell.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter;
}

function formatMinorUnits(amount: number, currency: string, fractionDigits: number): string {
  const majorUnits = Math.abs(amount) / 10 ** getCurrencyExponent(currency);
  return `${amount < 0 ? '−' : ''}${getFormatter(currency, fractionDigits).format(majorUnits)}`;
}

/** Formats minor units in full: "$42.00". */
export function formatMoney(amount: number, currency: string): string {
  return formatMinorUnits(amount, currency, getCurrencyExponent(currency));
}

/** Formats minor units without a zero fraction: "$42" but "$12.50". */
export function formatMoneyCompact(amount: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return formatMinorUnits(amount, currency, amount % 10 ** exponent === 0 ? 0 : exponent);
}

/** Like `formatMoney`, with "Free" for 0. */
export function formatTotal(amount: number, currency: string): string {
  return amount === 0 ? 'Free' : formatMoney(amount, currency);
}

/** Like `formatMoneyCompact`, with "Free" for 0. */
export function formatPrice(amount: number, currency: string): string {
  return amount === 0 ? 'Free' : formatMoneyCompact(amount, currency);
}

export function getCurrencySymbol(currency: string): string {
  return getFormatter(currency, 0)
    .format(0)
    .replace(/[\d\s]/g, '');
}

/** Converts minor units to the text of a money field: 1250 becomes "12.50". */
export function formatMoneyInput(amount: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return (amount / 10 ** exponent).toFixed(exponent);
}

/**
 * Parses typed major units ("12,50" or "12.5") into minor units. Returns null for a negative or
 * malformed amount, and for more decimals than the currency has, so "1,250" is never read as 1.25.
 */
export function parseMoney(text: string, currency: string): number | null {
  const match = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) return null;

  const [, whole = '', fraction = ''] = match;
  const exponent = getCurrencyExponent(currency);
  return fraction.length > exponent ? null : Number(whole + fraction.padEnd(exponent, '0'));
}
