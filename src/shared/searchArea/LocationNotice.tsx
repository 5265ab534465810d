import { useSearchArea } from '@/hooks/useSearchArea';
import { useServices } from '@/services/ServicesContext';
import { EmptyState, Notice } from '@/shared/components';

/** Explains why there is no search area and offers the fix. Renders nothing once there is one. */
export function LocationNotice() {
  const { isAreaMissing, locationPermission, requestLocationPermission } = useSearchArea();
  const { systemApps } = useServices();
  if (!isAreaMissing) return null;

  if (locationPermission === 'undetermined') {
    return (
      <EmptyState
        compact
        icon="map-marker-radius-outline"
        title="See what's close"
        message="We use your location to sort clubs by distance, and never store it."
        action={{
          label: 'Use my location',
          variant: 'primary',
          onPress: () => void requestLocationPermission(),
        }}
      />
    );
  }

  return (
    <Notice
      tone="neutral"
      icon="map-marker-off-outline"
      message={
        locationPermission === 'denied'
          ? 'Location is off. Type a city, or turn it on to sort by distance.'
          : "We couldn't find your location. Type a city instead."
      }
      action={{ label: 'Settings', onPress: () => void systemApps.openSettings() }}
    />
  );
}
