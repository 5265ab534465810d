import type { CourtOffer } from '@/api/generated/api.schemas';
import { Button } from '@/shared/components';
import { formatTime } from '@/shared/helpers/clubTime';
import { formatPrice } from '@/shared/helpers/money';

import type { CourtHold } from './useHoldCourt';

type BookOfferButtonProps = {
  offer: CourtOffer;
  /** The court or club that the accessible name mentions. */
  name: string;
  hold: CourtHold;
  onSettled?: () => void;
};

export function BookOfferButton({ offer, name, hold, onSettled }: BookOfferButtonProps) {
  const price = formatPrice(offer.price, offer.currency);
  return (
    <Button
      requiresNetwork
      variant="tonal"
      size="small"
      label={`Book · ${price}`}
      aria-label={`Book ${name} at ${formatTime(offer.start)}, ${price}`}
      loading={hold.isHolding(offer)}
      disabled={hold.isPending}
      onPress={() => hold.holdCourt(offer, onSettled)}
    />
  );
}
