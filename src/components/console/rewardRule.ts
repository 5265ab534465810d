import { z } from 'zod';

import type { RewardRule } from '@/api/generated/api.schemas';
import { getCurrencyExponent } from '@/shared/helpers/money';
import { createIntegerSchema } from '@/shared/helpers/schemas';

/** A player earns `pointsPerUnit` for each multiple of this amount, in minor units. */
export const EARNING_AMOUNT = 100;

export const rewardRuleSchema = z.object({
  pointsPerUnit: createIntegerSchema(0, 1000),
  redeemRate: createIntegerSchema(1, 100_000),
});

/** The amount that `redeemRate` points pay for, in minor units. */
export function getRedemptionAmount(currency: string): number {
  return 10 ** getCurrencyExponent(currency);
}

/** The value of the points earned, as a percentage of the amount paid. */
export function calculateReturnPercent(rule: RewardRule, currency: string): number {
  const pointValue = getRedemptionAmount(currency) / rule.redeemRate;
  return (100 * rule.pointsPerUnit * pointValue) / EARNING_AMOUNT;
}
