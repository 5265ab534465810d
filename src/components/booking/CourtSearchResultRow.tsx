import { useNavigation } from '@react-navigation/native';

import type { CourtSearchResult } from '@/api/generated/api.schemas';
import { BookOfferButton } from '@/shared/booking/BookOfferButton';
import type { CourtHold } from '@/shared/booking/useHoldCourt';
import { Caption, ClubImage, ListRow } from '@/shared/components';
import { formatClubTimeRange, getTimePart } from '@/shared/helpers/clubTime';
import { formatDistance } from '@/shared/helpers/distance';
import { formatCount, joinDetails } from '@/shared/helpers/text';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';

type CourtSearchResultRowProps = { result: CourtSearchResult; hold: CourtHold };

export function CourtSearchResultRow({ result, hold }: CourtSearchResultRowProps) {
  const navigation = useNavigation();
  const hasThumbnail = !useIsNarrowLayout();
  const { clubId, clubName, distanceMeters, start, end } = result;
  const gridParams = { clubId, date: result.openingDate, time: getTimePart(start) };

  return (
    <ListRow
      leading={hasThumbnail && <ClubImage clubId={clubId} photoUrl={result.photoUrl} />}
      title={clubName}
      subtitle={joinDetails(
        distanceMeters === null ? result.city : formatDistance(distanceMeters),
        `${formatCount(result.freeCourtCount, 'court')} free`,
      )}
      onPress={() => navigation.navigate('CourtAvailability', gridParams)}
      action={<BookOfferButton offer={result} name={clubName} hold={hold} />}
    >
      <Caption>{formatClubTimeRange(start, end)}</Caption>
    </ListRow>
  );
}
