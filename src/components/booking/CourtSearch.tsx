import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CourtSearchResult } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { spacing } from '@/constants/layout';
import { useCourtSearch } from '@/hooks/apis/booking/useCourtSearch';
import { useSearchArea } from '@/hooks/useSearchArea';
import { LostTimeSheet } from '@/shared/booking/AlternativesSheet';
import { useHoldCourt } from '@/shared/booking/useHoldCourt';
import { EmptyState, PagedList, ScrollContent } from '@/shared/components';
import { formatTime } from '@/shared/helpers/clubTime';
import { CitySearchField } from '@/shared/searchArea/CitySearchField';
import { LocationNotice } from '@/shared/searchArea/LocationNotice';

import { CourtSearchFilters, CourtSearchPickers, type SearchPicker } from './CourtSearchFilters';
import { CourtSearchResultRow } from './CourtSearchResultRow';
import { createInitialCriteria } from './searchCriteria';

const NEARBY_METERS = 50_000;

function getSectionLabel({ city, distanceMeters }: CourtSearchResult): string {
  if (distanceMeters === null) return `Free in ${city}`;
  return distanceMeters <= NEARBY_METERS ? 'Free near you' : 'Farther away';
}

/** Find a court: one free court at each club of the search area. */
export function CourtSearch() {
  const { isAreaMissing } = useSearchArea();
  const [criteria, setCriteria] = useState(() => createInitialCriteria(new Date(getServerNow())));
  const [picker, setPicker] = useState<SearchPicker>(null);
  const filterProps = { criteria, onChange: setCriteria, onPickerChange: setPicker };
  const query = useCourtSearch(criteria);
  const hold = useHoldCourt();
  const searchMore = { label: 'Search more clubs', onPress: () => void query.fetchNextPage() };

  return (
    <>
      <View style={styles.city}>
        <CitySearchField />
      </View>
      {isAreaMissing ? (
        <ScrollContent>
          <LocationNotice />
        </ScrollContent>
      ) : (
        <PagedList
          query={query}
          header={<CourtSearchFilters {...filterProps} />}
          getKey={({ clubId }) => clubId}
          getSectionLabel={getSectionLabel}
          renderItem={(result) => <CourtSearchResultRow result={result} hold={hold} />}
          empty={
            <EmptyState
              title={`No courts free at ${formatTime(criteria.startTime)}`}
              message="Try another time, a shorter game or a different city."
              action={query.hasNextPage ? searchMore : undefined}
            />
          }
        />
      )}
      <CourtSearchPickers {...filterProps} picker={picker} />
      <LostTimeSheet hold={hold} />
    </>
  );
}

const styles = StyleSheet.create({
  city: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
