import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Caption,
  HighlightCard,
  IntegerField,
  ListCard,
  Notice,
  Stack,
  SwitchField,
  SwitchRow,
  Text,
} from '@/shared/components';
import { formatMoneyCompact } from '@/shared/helpers/money';
import { EARNING_AMOUNT, getRedemptionAmount } from '@/shared/rewards/rewardAmounts';

import { calculateReturnPercent, rewardRuleSchema } from './rewardRule';

const HIGH_RETURN_PERCENT = 25;

export const featureSchema = z.object({
  features: z
    .object({
      booking: z.boolean(),
      openPlay: z.boolean(),
      queue: z.boolean(),
      coaching: z.boolean(),
      rewards: z.boolean(),
    })
    .transform((features) => ({ ...features, queue: features.queue && features.openPlay })),
  rewardRule: rewardRuleSchema,
});

type FeatureValues = z.input<typeof featureSchema>;

/** The fields of `featureSchema`. Render them inside a `FormProvider`. */
export function FeatureFields({ currency }: { currency: string }) {
  const { control, setValue } = useFormContext<FeatureValues>();
  const [features, rewardRule] = useWatch({ control, name: ['features', 'rewardRule'] });
  const rule = rewardRuleSchema.safeParse(rewardRule).data;

  return (
    <>
      <Stack gap="sm">
        <ListCard variant="outlined">
          <SwitchField
            control={control}
            name="features.booking"
            icon="calendar-clock"
            label="Court booking"
            description="Players book and pay for courts"
          />
          <SwitchField
            control={control}
            name="features.openPlay"
            icon="account-multiple"
            label="Open play"
            description="Sessions that anyone can join"
          />
          <SwitchRow
            icon="format-list-numbered"
            label="Live queue"
            description={features.openPlay ? 'Who plays next, and where' : 'Needs open play'}
            disabled={!features.openPlay}
            value={features.queue && features.openPlay}
            onChange={(value) => setValue('features.queue', value, { shouldDirty: true })}
          />
          <SwitchField
            control={control}
            name="features.coaching"
            icon="whistle"
            label="Coaching"
            description="Players request lessons"
          />
          <SwitchField
            control={control}
            name="features.rewards"
            icon="star-four-points"
            label="Rewards"
            description="Points for every payment"
          />
        </ListCard>
        <Caption>
          A feature that&apos;s off is hidden from players. What they already booked stays.
        </Caption>
      </Stack>
      {/* An invalid rule stays visible with rewards off, because it blocks saving. */}
      {(features.rewards || !rule) && <RewardRuleFields currency={currency} />}
      {features.rewards && rule && (
        <RewardReturn percent={calculateReturnPercent(rule, currency)} />
      )}
    </>
  );
}

function RewardRuleFields({ currency }: { currency: string }) {
  const { control } = useFormContext<FeatureValues>();
  return (
    <>
      <IntegerField
        control={control}
        name="rewardRule.pointsPerUnit"
        label="Points earned"
        suffix={`for each ${formatMoneyCompact(EARNING_AMOUNT, currency)} paid`}
      />
      <IntegerField
        control={control}
        name="rewardRule.redeemRate"
        label="Points to redeem"
        suffix={`for ${formatMoneyCompact(getRedemptionAmount(currency), currency)} off`}
        hint="Changing this changes what existing points are worth."
      />
    </>
  );
}

function RewardReturn({ percent }: { percent: number }) {
  return (
    <>
      <HighlightCard>
        <Stack gap="xxs">
          <Text variant="headline" color="onInverse" aria-live="polite">
            You give back {Number(percent.toPrecision(3))}%
          </Text>
          <Caption color="onInverseSecondary">
            of what players pay. Points can cover up to half of a purchase.
          </Caption>
        </Stack>
      </HighlightCard>
      {percent > HIGH_RETURN_PERCENT && (
        <Notice
          tone="warning"
          message="That's a large share of your takings. Check both numbers before you save."
        />
      )}
    </>
  );
}
