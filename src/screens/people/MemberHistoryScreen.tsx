import { MemberPurchaseRow } from '@/components/people/MemberPurchaseRow';
import { useMember } from '@/hooks/apis/members/useMember';
import { useMemberPurchases } from '@/hooks/apis/members/useMemberPurchases';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, PagedList, Screen } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { formatDate } from '@/shared/helpers/dates';
import { getMemberName } from '@/shared/helpers/playerName';

const TITLE = 'History';

export function MemberHistoryScreen({ route }: ScreenProps<'ConsoleMemberHistory'>) {
  const { clubId, userId } = route.params;
  const member = useMember(clubId, userId).data;
  const purchases = useMemberPurchases(clubId, userId);

  return (
    <StaffClubLoader clubId={clubId} title={TITLE}>
      {({ currency }) => (
        <Screen title={TITLE} subtitle={member && getMemberName(member)} scroll={false}>
          <PagedList
            query={purchases}
            getKey={(purchase) => purchase.receiptId}
            getSectionLabel={(purchase) => formatDate(purchase.start, 'MMMM yyyy')}
            renderItem={(purchase) => <MemberPurchaseRow purchase={purchase} currency={currency} />}
            empty={
              <EmptyState
                title="Nothing booked yet"
                message="Their bookings, sessions and lessons at your club show up here."
              />
            }
          />
        </Screen>
      )}
    </StaffClubLoader>
  );
}
