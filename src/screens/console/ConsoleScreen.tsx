import { useIsFocused, useNavigation } from '@react-navigation/native';

import type { Me } from '@/api/generated/api.schemas';
import { ManageList } from '@/components/console/ManageList';
import { TodaySection } from '@/components/console/TodaySection';
import { useMe } from '@/hooks/apis/account/useMe';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useClubToday } from '@/hooks/apis/console/useClubToday';
import { useMemberCounts } from '@/hooks/apis/members/useMemberCounts';
import {
  EmptyState,
  QueryView,
  Screen,
  ScreenLoader,
  SectionHeader,
  SelectSheet,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

const TITLE = 'Club console';

type StaffClub = Me['staffClubs'][number];

export function ConsoleScreen() {
  const selectedClubId = useAppSelector((state) => state.preferences.consoleClubId);
  return (
    <ScreenLoader query={useMe()} header="large" title={TITLE}>
      {({ staffClubs }) => {
        const staffClub = staffClubs.find(({ id }) => id === selectedClubId) ?? staffClubs[0];
        return staffClub ? (
          <ClubConsole staffClub={staffClub} staffClubs={staffClubs} />
        ) : (
          <NoStaffClubs />
        );
      }}
    </ScreenLoader>
  );
}

function ClubConsole({ staffClub, staffClubs }: { staffClub: StaffClub; staffClubs: StaffClub[] }) {
  const dispatch = useAppDispatch();
  const switcher = useDisclosure();
  const club = useClub(staffClub.id);
  const today = useClubToday(staffClub.id, useIsFocused());
  const memberCounts = useMemberCounts(staffClub.id);

  return (
    <Screen
      header="large"
      title={staffClub.name}
      subtitle={TITLE}
      onTitlePress={staffClubs.length > 1 ? switcher.open : undefined}
      query={today}
      onRefresh={() => Promise.all([club.refetch(), today.refetch(), memberCounts.refetch()])}
    >
      <QueryView query={club}>
        {(clubData) => (
          <>
            <QueryView compact query={today}>
              {(todayData) => <TodaySection clubId={clubData.id} today={todayData} />}
            </QueryView>
            <SectionHeader title="Manage" />
            <ManageList club={clubData} memberCounts={memberCounts.data} />
          </>
        )}
      </QueryView>
      <SelectSheet
        visible={switcher.isOpen}
        title="Switch club"
        options={staffClubs.map(({ id, name }) => ({ value: id, label: name }))}
        value={staffClub.id}
        onSelect={(consoleClubId) => dispatch(preferencesChanged({ consoleClubId }))}
        onClose={switcher.close}
      />
    </Screen>
  );
}

function NoStaffClubs() {
  const navigation = useNavigation();
  return (
    <Screen header="large" title={TITLE}>
      <EmptyState
        title="No club to run yet"
        message="Set up your club, or ask its staff to add you."
        action={{ label: 'Create a club', onPress: () => navigation.navigate('CreateClub') }}
      />
    </Screen>
  );
}
