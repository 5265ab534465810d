import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getApiError } from '@/api/errorText';
import type { Crew } from '@/api/generated/api.schemas';
import { useCrew } from '@/hooks/apis/crews/useCrew';
import { EmptyState, Screen, ScreenLoader } from '@/shared/components';

type CrewLoaderProps = { crewId: string; title: string; children: (crew: Crew) => ReactNode };

/** Loads a crew for a whole screen. A former member's cached copy is not shown. */
export function CrewLoader({ crewId, title, children }: CrewLoaderProps) {
  const navigation = useNavigation();
  const crewQuery = useCrew(crewId);

  if (getApiError(crewQuery.error)?.code === 'not_found' && !crewQuery.isFetching) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="account-group-outline"
          title="You're not in this crew"
          message="Ask a member for the invite code to join."
          action={{ label: 'Enter a code', onPress: () => navigation.navigate('JoinCrew') }}
        />
      </Screen>
    );
  }
  return (
    <ScreenLoader query={crewQuery} title={title}>
      {children}
    </ScreenLoader>
  );
}
