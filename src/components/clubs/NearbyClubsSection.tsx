import { useNavigation } from '@react-navigation/native';

import type { ClubSummary } from '@/api/generated/api.schemas';
import { useClubSearch } from '@/hooks/apis/clubs/useClubSearch';
import { useSearchArea } from '@/hooks/useSearchArea';
import { Button, ListCard, QueryView, SectionHeader } from '@/shared/components';
import { CitySearchField } from '@/shared/searchArea/CitySearchField';
import { LocationNotice } from '@/shared/searchArea/LocationNotice';

import { ClubRow } from './ClubRow';
import { NoClubsFound } from './NoClubsFound';

const PREVIEW_CLUB_COUNT = 5;

export function NearbyClubsSection() {
  const navigation = useNavigation();
  const { city, isAreaMissing } = useSearchArea();
  const query = useClubSearch();
  const isCitySearch = city !== null || isAreaMissing;
  const openSearch = () => navigation.navigate('FindClubs');

  return (
    <>
      <SectionHeader
        title={isCitySearch ? 'Find a club' : 'Clubs near you'}
        action={isCitySearch ? undefined : { label: 'Search', onPress: openSearch }}
      />
      {isCitySearch && <CitySearchField />}
      <LocationNotice />
      {!isAreaMissing && (
        <QueryView compact query={query}>
          {({ pages }) => (
            <ClubPreview clubs={pages[0]?.items ?? []} city={city} onSeeMore={openSearch} />
          )}
        </QueryView>
      )}
    </>
  );
}

type ClubPreviewProps = { clubs: ClubSummary[]; city: string | null; onSeeMore: () => void };

function ClubPreview({ clubs, city, onSeeMore }: ClubPreviewProps) {
  if (clubs.length === 0) return <NoClubsFound compact city={city} />;

  // The player's own clubs are already on Home, so the nearby list omits them if it has others.
  const otherClubs = clubs.filter((club) => club.role === null);
  const candidates = city === null && otherClubs.length > 0 ? otherClubs : clubs;
  return (
    <>
      <ListCard testID="club-results">
        {candidates.slice(0, PREVIEW_CLUB_COUNT).map((club) => (
          <ClubRow key={club.id} club={club} />
        ))}
      </ListCard>
      {candidates.length > PREVIEW_CLUB_COUNT && (
        <Button variant="text" size="small" label="See more clubs" onPress={onSeeMore} />
      )}
    </>
  );
}
