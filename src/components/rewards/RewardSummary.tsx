import type { Club } from '@/api/generated/api.schemas';
import {
  Caption,
  HighlightCard,
  ListCard,
  ListRow,
  Notice,
  Row,
  Stack,
  Tag,
  Text,
} from '@/shared/components';
import { formatMoney, formatMoneyCompact } from '@/shared/helpers/money';
import { formatNumber } from '@/shared/helpers/numbers';
import { formatCount } from '@/shared/helpers/text';
import { EARNING_AMOUNT, getRedemptionAmount } from '@/shared/rewards/rewardAmounts';

/** The player's balance at a club, and the club's rules. */
export function RewardSummary({ club }: { club: Club }) {
  const { rewardBalance, rewardValue, rewardRule, currency } = club;
  if (rewardBalance === null) {
    return <Notice message="This club has switched rewards off. Your history is kept." />;
  }
  const currencyUnit = formatMoneyCompact(getRedemptionAmount(currency), currency);

  return (
    <>
      <HighlightCard>
        <Row wrap justify="space-between" align="flex-end">
          <Stack accessible gap="none">
            <Caption color="onInverseSecondary">Your points</Caption>
            <Text variant="display" color="onInverse">
              {formatNumber(rewardBalance)}
            </Text>
          </Stack>
          {rewardValue ? (
            <Tag tone="accent" label={`Worth ${formatMoney(rewardValue, currency)}`} />
          ) : null}
        </Row>
      </HighlightCard>
      {rewardBalance < 0 && (
        <Notice
          tone="warning"
          message="Points you had already used were taken back. You can use points again once you're above zero."
        />
      )}
      <ListCard>
        {rewardRule.pointsPerUnit > 0 && (
          <ListRow
            icon="plus-circle-outline"
            title={`Earn ${formatCount(rewardRule.pointsPerUnit, 'point')} for every ${formatMoneyCompact(EARNING_AMOUNT, currency)}`}
            subtitle="Added as soon as you've paid"
          />
        )}
        <ListRow
          icon="sale-outline"
          title={`Get ${currencyUnit} off for ${formatCount(rewardRule.redeemRate, 'point')}`}
          subtitle="At checkout, for up to half the price"
        />
      </ListCard>
    </>
  );
}
