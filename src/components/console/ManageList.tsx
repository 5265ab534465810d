import { useNavigation } from '@react-navigation/native';

import type { Club, MemberCounts } from '@/api/generated/api.schemas';
import { ListCard, ListRow } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';

import { formatCommonHours, formatFeatureSummary, formatMemberCounts } from './consoleText';

type ManageListProps = { club: Club; memberCounts: MemberCounts | undefined };

export function ManageList({ club, memberCounts }: ManageListProps) {
  const navigation = useNavigation();
  const params = { clubId: club.id };

  return (
    <ListCard>
      <ListRow
        icon="calendar-clock"
        title="Schedule"
        subtitle="Bookings and closures"
        onPress={() => navigation.navigate('ConsoleSchedule', params)}
      />
      <ListRow
        icon="account-multiple"
        title="Sessions"
        subtitle={
          club.features.openPlay
            ? `${club.weekSessionCount || 'None'} this week`
            : 'Open play is off'
        }
        onPress={() => navigation.navigate('ConsoleSessions', params)}
      />
      <ListRow
        icon="cash-register"
        title="Payments"
        subtitle="Collect and refund at the desk"
        onPress={() => navigation.navigate('ConsolePayments', params)}
      />
      <ListRow
        icon="view-grid-outline"
        title="Courts, hours and prices"
        subtitle={joinDetails(formatCount(club.courtCount, 'court'), formatCommonHours(club))}
        onPress={() => navigation.navigate('ConsoleSetup', params)}
      />
      <ListRow
        icon="badge-account-outline"
        title="People"
        subtitle={memberCounts ? formatMemberCounts(memberCounts) : 'Members, staff and coaches'}
        onPress={() => navigation.navigate('ConsolePeople', params)}
      />
      <ListRow
        icon="tune-variant"
        title="Features and rewards"
        subtitle={formatFeatureSummary(club.features)}
        onPress={() => navigation.navigate('ConsoleFeatures', params)}
      />
      <ListRow
        icon="chart-bar"
        title="Reports"
        subtitle="Takings and court use"
        onPress={() => navigation.navigate('ConsoleReports', params)}
      />
      <ListRow
        icon="store-edit-outline"
        title="Club details"
        subtitle="Photo, name and address"
        onPress={() => navigation.navigate('ConsoleClubDetails', params)}
      />
    </ListCard>
  );
}
