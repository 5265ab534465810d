import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState, Screen } from '@/shared/components';

/** Contains a render error to its screen. An uncaught one closes a release build. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  // The unmounted screen's cached data may be the cause, and would fail again before its refetch.
  const removeInactiveQueries = () => queryClient.removeQueries({ type: 'inactive' });

  return (
    <ErrorBoundary FallbackComponent={ScreenErrorFallback} onReset={removeInactiveQueries}>
      {children}
    </ErrorBoundary>
  );
}

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();

  return (
    <Screen header={navigation.canGoBack() ? 'standard' : 'none'}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="We couldn't show this screen."
        action={{
          label: 'Try again',
          icon: 'refresh',
          requiresNetwork: true,
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
