import type { ReactNode } from 'react';

import type { CourtOffer } from '@/api/generated/api.schemas';
import { useAlternatives } from '@/hooks/apis/booking/useAlternatives';
import {
  BottomSheet,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  SectionLabel,
} from '@/shared/components';
import { describeCourtSetting } from '@/shared/courtGrid/model';
import { formatClubDateTimeRange, formatTimeRange } from '@/shared/helpers/clubTime';
import { joinDetails } from '@/shared/helpers/text';

import { BookOfferButton } from './BookOfferButton';
import { SlotAlertButton } from './SlotAlertButton';
import type { CourtHold, CourtTime } from './useHoldCourt';

type AlternativesSheetProps = {
  title: string;
  /** The taken time. */
  time: CourtTime;
  hold: CourtHold;
  onClose: () => void;
  /** Called when the attempt to hold an alternative has ended. */
  onHoldSettled?: () => void;
  children?: ReactNode;
};

/** Offers the free times nearest to a taken one, and an alert for the taken one. */
export function AlternativesSheet(props: AlternativesSheetProps) {
  const { title, time, hold, onClose, onHoldSettled } = props;
  const alternatives = useAlternatives(time);
  const sameTimeOffer = alternatives.data?.find(({ start }) => start === time.start);

  const renderOffer = (offer: CourtOffer) => (
    <ListRow
      key={offer.start}
      title={formatTimeRange(offer.start, offer.end)}
      subtitle={joinDetails(offer.courtLabel, describeCourtSetting(offer))}
      action={
        <BookOfferButton
          offer={offer}
          name={offer.courtLabel}
          hold={hold}
          onSettled={onHoldSettled}
        />
      }
    />
  );

  return (
    <BottomSheet
      visible
      title={title}
      subtitle={formatClubDateTimeRange(time.start, time.end)}
      onClose={onClose}
      footer={
        alternatives.data &&
        sameTimeOffer?.courtId !== time.courtId && (
          <SlotAlertButton
            time={time}
            anyCourt={!sameTimeOffer}
            disabled={alternatives.isPlaceholderData}
            onCreated={onClose}
          />
        )
      }
    >
      {props.children}
      <SectionLabel title="Closest free times" />
      <QueryView compact query={alternatives}>
        {(offers) =>
          offers.length > 0 ? (
            <ListCard variant="outlined">{offers.map(renderOffer)}</ListCard>
          ) : (
            <Notice tone="neutral" message="Nothing else is free for that long on this day." />
          )
        }
      </QueryView>
    </BottomSheet>
  );
}

/** Opens when `hold` finds its time taken. */
export function SlotConflictSheet({ hold }: { hold: CourtHold }) {
  if (hold.conflictingTime === null) return null;
  return (
    <AlternativesSheet
      title="That time is taken"
      time={hold.conflictingTime}
      hold={hold}
      onClose={() => hold.setConflictingTime(null)}
    />
  );
}
