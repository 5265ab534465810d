import type { CourtOffer } from '@/api/generated/api.schemas';
import { useMyFreeTimes } from '@/hooks/apis/booking/useMyFreeTimes';
import { Button, Row } from '@/shared/components';
import { formatClubDay, formatClubTimeRange, formatTime } from '@/shared/helpers/clubTime';
import { formatPrice } from '@/shared/helpers/money';

import { SlotConflictSheet } from './AlternativesSheet';
import { useHoldCourt } from './useHoldCourt';

function describeOffer({ start, end, price, currency }: CourtOffer): string {
  const time = formatClubTimeRange(start, end);
  return `Book ${formatClubDay(start)}, ${time}, ${formatPrice(price, currency)}`;
}

/** The next free hours at one of the user's clubs. A press holds the court and opens Checkout. */
export function NextFreeTimes({ clubId }: { clubId: string }) {
  const { data: offers = [] } = useMyFreeTimes(clubId);
  const hold = useHoldCourt();

  return (
    <>
      {offers.length > 0 && (
        <Row>
          {offers.map((offer) => (
            <Button
              key={offer.start}
              fill
              requiresNetwork
              variant="outline"
              size="small"
              label={formatTime(offer.start)}
              aria-label={describeOffer(offer)}
              loading={hold.isHolding(offer)}
              disabled={hold.isPending}
              onPress={() => hold.holdCourt(offer)}
            />
          ))}
        </Row>
      )}
      <SlotConflictSheet hold={hold} />
    </>
  );
}
