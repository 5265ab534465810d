import { View } from 'react-native';

import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { formatPhoneTime } from '@/shared/helpers/duration';

import { Notice } from './Notice';

/** `updatedAt` is in epoch milliseconds, and 0 when nothing has been fetched. */
export function OfflineBanner({ updatedAt = 0 }: { updatedAt?: number }) {
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const lastUpdate = updatedAt > 0 ? ` Last updated ${formatPhoneTime(updatedAt)}.` : '';
  return (
    <View aria-live="polite">
      <Notice tone="warning" icon="cloud-off-outline" message={`You're offline.${lastUpdate}`} />
    </View>
  );
}
