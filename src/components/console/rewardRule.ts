import { z } from 'zod';

import type { RewardRule } from '@/api/generated/api.schemas';
import { createIntegerSchema } from '@/shared/helpers/schemas';
import { EARNING_AMOUNT, getRedemptionAmount } from '@/shared/rewards/rewardAmounts';

export const rewardRuleSchema = z.object({
  pointsPerUnit: createIntegerSchema(0, 1000),
  redeemRate: createIntegerSchema(1, 100_000),
});

/** The value of the points earned, as a percentage of the amount paid. */
export function calculateReturnPercent(rule: RewardRule, currency: string): number {
  const pointValue = getRedemptionAmount(currency) / rule.redeemRate;
  return (100 * rule.pointsPerUnit * pointValue) / EARNING_AMOUNT;
}
