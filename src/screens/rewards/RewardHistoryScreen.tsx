import type { RewardEntry } from '@/api/generated/api.schemas';
import { RewardSummary } from '@/components/rewards/RewardSummary';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useMyRewardEntries } from '@/hooks/apis/rewards/useMyRewardEntries';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, PagedList, Screen, ScreenLoader } from '@/shared/components';
import { formatDate } from '@/shared/helpers/dates';
import { RewardEntryRow } from '@/shared/rewards/RewardEntryRow';

export function RewardHistoryScreen({ route, navigation }: ScreenProps<'RewardHistory'>) {
  const { clubId } = route.params;
  const clubQuery = useClub(clubId);
  const entriesQuery = useMyRewardEntries(clubId);

  const renderEntry = (entry: RewardEntry) => {
    const { receiptId } = entry;
    const openReceipt = receiptId
      ? () => navigation.navigate('ReceiptDetail', { receiptId })
      : undefined;
    return <RewardEntryRow entry={entry} onPress={openReceipt} />;
  };
  const bookAction = {
    label: 'Book a court',
    onPress: () => navigation.navigate('CourtAvailability', { clubId }),
  };

  return (
    <ScreenLoader query={clubQuery} title="Rewards">
      {(club) => (
        <Screen title="Rewards" subtitle={club.name} scroll={false}>
          <PagedList
            query={entriesQuery}
            onRefresh={() => Promise.all([clubQuery.refetch(), entriesQuery.refetch()])}
            header={<RewardSummary club={club} />}
            getKey={(entry) => entry.id}
            getSectionLabel={(entry) => formatDate(entry.createdAt, 'MMMM yyyy')}
            renderItem={renderEntry}
            empty={
              <EmptyState
                compact
                title="No points yet"
                message="Points you earn and use here are listed in this history."
                action={club.features.booking ? bookAction : undefined}
              />
            }
          />
        </Screen>
      )}
    </ScreenLoader>
  );
}
