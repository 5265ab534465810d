import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/shared/components';

export function NoClubsFound({ city, compact }: { city: string | null; compact?: boolean }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      compact={compact}
      title={city === null ? 'No clubs near you yet' : `No clubs in “${city}”`}
      message={
        city === null
          ? 'Run one? Add it and start taking bookings today.'
          : 'Check the spelling, or try a city nearby.'
      }
      action={{ label: 'Create a club', onPress: () => navigation.navigate('CreateClub') }}
    />
  );
}
