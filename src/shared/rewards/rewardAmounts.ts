import { getCurrencyExponent } from '@/shared/helpers/money';

/** A player earns `pointsPerUnit` for each multiple of this amount, in any currency's minor units. */
export const EARNING_AMOUNT = 100;

/** The amount that `redeemRate` points pay for, in minor units. */
export function getRedemptionAmount(currency: string): number {
  return 10 ** getCurrencyExponent(currency);
}
