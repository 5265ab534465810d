import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CourtSearchResult } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { useCourtSearch } from '@/hooks/apis/booking/useCourtSearch';
import { useSearchArea } from '@/hooks/useSearchArea';
import { SlotConflictSheet } from '@/shared/booking/AlternativesSheet';
import { useHoldCourt } from '@/shared/booking/useHoldCourt';
import { Button, EmptyState, PagedList, ScrollContent } from '@/shared/components';
import { formatTime } from '@/shared/helpers/clubTime';
import { MAX_LOCAL_DISTANCE_METERS } from '@/shared/helpers/distance';
import { CitySearchField } from '@/shared/searchArea/CitySearchField';
import { LocationNotice } from '@/shared/searchArea/LocationNotice';

import { CourtSearchFilters, CourtSearchPickers, type SearchPicker } from './CourtSearchFilters';
import { CourtSearchResultRow } from './CourtSearchResultRow';
import { useSearchCriteria } from './useSearchCriteria';

function getSectionLabel({ city, distanceMeters }: CourtSearchResult): string {
  if (distanceMeters === null) return `Free in ${city}`;
  return distanceMeters <= MAX_LOCAL_DISTANCE_METERS ? 'Free near you' : 'Farther away';
}

/** Find a court: one free court at each club of the search area. */
export function CourtSearch() {
  const { isAreaMissing } = useSearchArea();
  const { today, criteria, setCriteria } = useSearchCriteria();
  const [picker, setPicker] = useState<SearchPicker>(null);
  const filterProps = { today, criteria, onChange: setCriteria, onPickerChange: setPicker };
  const query = useCourtSearch(criteria);
  const hold = useHoldCourt();
  const startTime = formatTime(criteria.startTime);
  const hasResults = query.data?.pages.some(({ items }) => items.length > 0);
  const searchMoreAction = {
    label: 'Search more clubs',
    requiresNetwork: true,
    onPress: () => void query.fetchNextPage(),
  };
  const canSearchMore =
    query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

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
            query.hasNextPage ? (
              <EmptyState
                title="More clubs to check"
                message={`The first clubs we checked have no court at ${startTime}.`}
                action={canSearchMore ? searchMoreAction : undefined}
              />
            ) : (
              <EmptyState
                title={`No courts free at ${startTime}`}
                message="Try another time, a shorter game or a different city."
              />
            )
          }
          footer={hasResults && canSearchMore && <Button variant="tonal" {...searchMoreAction} />}
        />
      )}
      <CourtSearchPickers {...filterProps} picker={picker} />
      <SlotConflictSheet hold={hold} />
    </>
  );
}

const styles = StyleSheet.create({
  city: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
