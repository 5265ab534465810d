import Constants from 'expo-constants';

import { AlertsRow } from '@/components/account/AlertsRow';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { useMe } from '@/hooks/apis/account/useMe';
import type { ScreenProps } from '@/navigation/types';
import { Caption, ListCard, ListRow, QueryView, Screen, SectionLabel } from '@/shared/components';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const meQuery = useMe();

  return (
    <Screen title="Profile" query={meQuery}>
      <QueryView compact query={meQuery}>
        {(me) => <ProfileCard me={me} />}
      </QueryView>

      <SectionLabel title="Clubs" />
      <ListCard>
        {meQuery.data?.isCoach && (
          <ListRow
            icon="whistle"
            title="Coach inbox"
            subtitle="Lesson requests and your schedule"
            onPress={() => navigation.navigate('CoachInbox')}
          />
        )}
        <ListRow
          icon="store-plus-outline"
          title="Create a club"
          subtitle="Take bookings and run open play"
          onPress={() => navigation.navigate('CreateClub')}
        />
      </ListCard>

      <SectionLabel title="Account" />
      <ListCard>
        <AlertsRow />
        <SignOutRow />
        <ListRow
          icon="delete-outline"
          iconTone="error"
          title="Delete account"
          titleColor="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>

      <Caption align="center">Dinkline {Constants.expoConfig?.version}</Caption>
    </Screen>
  );
}
