import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { Coordinates } from '@/services/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

import { usePermission } from './usePermission';

const POSITION_STALE_TIME_MS = 5 * 60 * 1000;

type SearchArea = Coordinates | { city: string };

/** Returns where to look for clubs: the chosen city, or else the phone's position. */
export function useSearchArea() {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const city = useAppSelector((state) => state.preferences.city);
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';

  const position = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    networkMode: 'always',
    // Components that mount in response to a failure must not start another attempt.
    retryOnMount: false,
    staleTime: POSITION_STALE_TIME_MS,
    meta: { deviceData: true },
  });

  const coordinates = (isGranted && position.data) || null;
  const area: SearchArea | null = city === null ? coordinates : { city };
  const isLocating = permission.status === undefined || (position.isLoading && !position.isFetched);

  return {
    /** Query parameters for the area; null until there is a city or a position. */
    area,
    /** Identifies the area in a query key. Keys are stored, so it omits the coordinates. */
    areaKey: city === null ? 'nearby' : `city:${city}`,
    city,
    /** Null returns to the phone's position. */
    setCity: (newCity: string | null) => dispatch(preferencesChanged({ city: newCity })),
    locationPermission: permission.status,
    requestLocationPermission: permission.request,
    /** True when there is no area and no position request is pending. */
    isAreaMissing: area === null && !isLocating,
  };
}
