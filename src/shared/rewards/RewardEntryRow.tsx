import type { RewardEntry, RewardReason } from '@/api/generated/api.schemas';
import { type IconName, ListRow, Text } from '@/shared/components';
import { formatClubDay } from '@/shared/helpers/clubTime';
import { formatNumber } from '@/shared/helpers/numbers';
import { joinDetails } from '@/shared/helpers/text';

const REASONS: Record<RewardReason, { title: string; icon: IconName }> = {
  earned: { title: 'Earned', icon: 'star-four-points' },
  redeemed: { title: 'Used at checkout', icon: 'tag-outline' },
  reversed: { title: 'Removed after a refund', icon: 'arrow-u-left-top' },
  restored: { title: 'Given back', icon: 'restore' },
  adjusted: { title: 'Adjusted', icon: 'pencil-outline' },
};

export function RewardEntryRow({ entry, onPress }: { entry: RewardEntry; onPress?: () => void }) {
  const { title, icon } = REASONS[entry.reason];
  const isCredit = entry.points > 0;
  return (
    <ListRow
      icon={icon}
      iconTone={isCredit ? 'primary' : 'neutral'}
      title={entry.actorName ? `${title} by ${entry.actorName}` : title}
      subtitle={joinDetails(entry.description, formatClubDay(entry.createdAt))}
      onPress={onPress}
      trailing={
        <Text variant="heading" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : '−'}${formatNumber(Math.abs(entry.points))}`}
        </Text>
      }
    />
  );
}
