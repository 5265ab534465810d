import { useNavigation } from '@react-navigation/native';

import type { Club } from '@/api/generated/api.schemas';
import { Caption, HighlightCard, Icon, Row, Stack, Tag, Text } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { formatCount } from '@/shared/helpers/text';

export function RewardsCard({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { rewardBalance, rewardValue } = club;
  if (rewardBalance === null) return null;

  return (
    <HighlightCard onPress={() => navigation.navigate('RewardHistory', { clubId: club.id })}>
      <Row>
        <Row fill wrap justify="space-between">
          <Stack gap="none">
            <Caption color="onInverseSecondary">Your rewards</Caption>
            <Text variant="headline" color="onInverse">
              {formatCount(rewardBalance, 'point')}
            </Text>
          </Stack>
          {rewardValue ? (
            <Tag tone="accent" label={`Worth ${formatMoney(rewardValue, club.currency)}`} />
          ) : (
            <Caption color="onInverseSecondary">Earn as you play</Caption>
          )}
        </Row>
        <Icon name="chevron-right" size={20} color="onInverse" />
      </Row>
    </HighlightCard>
  );
}
