import { useNavigation } from '@react-navigation/native';

import type { Club } from '@/api/generated/api.schemas';
import { ClubBanner } from '@/components/clubs/ClubBanner';
import { ClubHeading } from '@/components/clubs/ClubHeading';
import { ClubInformation } from '@/components/clubs/ClubInformation';
import { ClubLinks } from '@/components/clubs/ClubLinks';
import { formatCancellationPolicy } from '@/components/clubs/clubText';
import { RewardsCard } from '@/components/clubs/RewardsCard';
import { useClub } from '@/hooks/apis/clubs/useClub';
import type { ScreenProps } from '@/navigation/types';
import { ActionBar, Caption, Screen, ScreenLoader } from '@/shared/components';

export function ClubDetailScreen({ route }: ScreenProps<'ClubDetail'>) {
  const query = useClub(route.params.clubId);
  return (
    <ScreenLoader query={query} title="Club">
      {(club) => (
        <Screen
          header="none"
          query={query}
          footer={
            (club.features.booking || club.features.openPlay) && <ClubActionBar club={club} />
          }
        >
          <ClubBanner club={club} />
          <ClubHeading club={club} />
          <ClubLinks club={club} />
          <RewardsCard club={club} />
          <Caption>{formatCancellationPolicy(club.cancelHours)}</Caption>
          <ClubInformation club={club} />
        </Screen>
      )}
    </ScreenLoader>
  );
}

function ClubActionBar({ club }: { club: Club }) {
  const navigation = useNavigation();
  const params = { clubId: club.id };
  const action = club.features.booking
    ? { label: 'Book a court', onPress: () => navigation.navigate('CourtAvailability', params) }
    : { label: 'Find a session', onPress: () => navigation.navigate('SessionList', params) };

  return (
    <ActionBar
      action={{ ...action, requiresNetwork: true }}
      disabledReason={club.suspended && 'The club has suspended your membership. Ask at the desk.'}
    />
  );
}
