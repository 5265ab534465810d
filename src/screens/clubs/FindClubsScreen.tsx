import { ClubRow } from '@/components/clubs/ClubRow';
import { NoClubsFound } from '@/components/clubs/NoClubsFound';
import { useClubSearch } from '@/hooks/apis/clubs/useClubSearch';
import { useSearchArea } from '@/hooks/useSearchArea';
import type { ScreenProps } from '@/navigation/types';
import { IconButton, PagedList, Screen, ScrollContent } from '@/shared/components';
import { CitySearchField } from '@/shared/searchArea/CitySearchField';
import { LocationNotice } from '@/shared/searchArea/LocationNotice';

export function FindClubsScreen({ navigation }: ScreenProps<'FindClubs'>) {
  const { city, isAreaMissing } = useSearchArea();
  const query = useClubSearch();

  return (
    <Screen
      title="Find a club"
      scroll={false}
      pinned={<CitySearchField />}
      trailing={
        <IconButton
          icon="plus"
          label="Create a club"
          onPress={() => navigation.navigate('CreateClub')}
        />
      }
    >
      {isAreaMissing ? (
        <ScrollContent>
          <LocationNotice />
        </ScrollContent>
      ) : (
        <PagedList
          query={query}
          getKey={(club) => club.id}
          getSectionLabel={(club) => (city === null ? 'Nearest first' : club.city)}
          renderItem={(club) => <ClubRow club={club} />}
          empty={<NoClubsFound city={city} />}
        />
      )}
    </Screen>
  );
}
