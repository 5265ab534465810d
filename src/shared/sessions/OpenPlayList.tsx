import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { SessionFilter } from '@/hooks/apis/sessions/sessionFilter';
import { useSessionSearch } from '@/hooks/apis/sessions/useSessionSearch';
import { useSearchArea } from '@/hooks/useSearchArea';
import { Chip } from '@/shared/components';
import { fromCalendarDate } from '@/shared/helpers/dates';
import { useNow } from '@/shared/hooks/useNow';
import { CitySearchField } from '@/shared/searchArea/CitySearchField';
import { LocationNotice } from '@/shared/searchArea/LocationNotice';

import { FilteredSessionList } from './FilteredSessionList';
import { SessionFilters } from './SessionFilters';

/** Open play at the user's clubs and in the search area, for a `Screen` with `scroll={false}`. */
export function OpenPlayList() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<SessionFilter>({});
  const [isEditingCity, setIsEditingCity] = useState(false);
  const { city, isAreaMissing } = useSearchArea();
  const today = fromCalendarDate(useNow());
  const showsCityField = isEditingCity || city !== null || isAreaMissing;

  return (
    <FilteredSessionList
      query={useSessionSearch(filter)}
      filter={filter}
      onClearFilter={() => setFilter({})}
      emptyMessage="Open play at your clubs and at clubs nearby shows up here."
      emptyAction={{ label: 'Find a club', onPress: () => navigation.navigate('FindClubs') }}
      header={
        <>
          {showsCityField && <CitySearchField autoFocus={isEditingCity} />}
          <LocationNotice />
          <SessionFilters today={today} filter={filter} onChange={setFilter}>
            {!showsCityField && (
              <Chip
                icon="map-marker-outline"
                label="Near you"
                onPress={() => setIsEditingCity(true)}
              />
            )}
          </SessionFilters>
        </>
      }
    />
  );
}
