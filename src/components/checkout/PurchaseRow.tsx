import type { Quote } from '@/api/generated/api.schemas';
import { DateTile, ListRow } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatDate } from '@/shared/helpers/dates';
import { joinDetails } from '@/shared/helpers/text';

type PurchaseRowProps = { purchase: Pick<Quote, 'title' | 'clubName' | 'start' | 'end'> };

/** What is bought, where and when. Place it in a `Card`. */
export function PurchaseRow({ purchase: { title, clubName, start, end } }: PurchaseRowProps) {
  return (
    <ListRow
      flush
      leading={<DateTile date={start} />}
      title={joinDetails(title, clubName)}
      subtitle={joinDetails(formatDate(start, 'MMM d'), formatClubTimeRange(start, end))}
    />
  );
}
