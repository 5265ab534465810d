import type { DeletionPreview } from '@/api/generated/api.schemas';
import { ListCard, ListRow, SectionHeader } from '@/shared/components';
import { formatCount, formatNameList } from '@/shared/helpers/text';

export function DeletionEffects({ preview }: { preview: DeletionPreview }) {
  const { clubCount, crewCount, rewardPoints } = preview;
  const memberships = [
    ...(clubCount > 0 ? [formatCount(clubCount, 'club')] : []),
    ...(crewCount > 0 ? [formatCount(crewCount, 'crew')] : []),
  ];

  return (
    <>
      <SectionHeader title="What happens" />
      <ListCard>
        <ListRow
          icon="account-remove-outline"
          title="Your name and email are erased"
          subtitle="You're signed out on every phone. This can't be undone."
        />
        {memberships.length > 0 && (
          <ListRow
            icon="exit-to-app"
            title={`You leave ${formatNameList(memberships)}`}
            subtitle={crewCount > 0 ? 'A crew you own passes to another member.' : null}
          />
        )}
        {rewardPoints > 0 && (
          <ListRow
            icon="star-off-outline"
            title={`You lose ${formatCount(rewardPoints, 'reward point')}`}
          />
        )}
        <ListRow
          icon="history"
          title="Payments and scores stay, without your name"
          subtitle="Club accounts and win tables still add up."
        />
      </ListCard>
    </>
  );
}
