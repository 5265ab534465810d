import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

/** A pull-to-refresh control that spins for the user's pull only, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  // A refetch stays paused while offline, so the spinner would never stop.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
