import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { ClubAvailability } from '@/api/generated/api.schemas';
import { useUpcomingBookings } from '@/hooks/apis/booking/useUpcomingBookings';
import { LostTimeSheet } from '@/shared/booking/AlternativesSheet';
import { useHoldCourt } from '@/shared/booking/useHoldCourt';
import { CourtGrid } from '@/shared/courtGrid/CourtGrid';
import { getTimePart } from '@/shared/helpers/clubTime';

import { createAvailabilityGrid, type TakenBlock } from './availabilityGrid';
import { SelectionBar } from './SelectionBar';
import { TakenBlockSheet } from './TakenBlockSheet';
import { useSlotSelection } from './useSlotSelection';

type AvailabilityDayProps = {
  clubId: string;
  availability: ClubAvailability;
  /** A time of day to scroll to, such as "18:30". */
  initialTime?: string;
  stale: boolean;
  onRefresh: () => Promise<unknown>;
};

/** One date's grid, with its selection, action bar and sheets. */
export function AvailabilityDay(props: AvailabilityDayProps) {
  const { clubId, availability, initialTime, stale, onRefresh } = props;
  const navigation = useNavigation();
  const { data: ownBookings } = useUpcomingBookings();
  const grid = useMemo(
    () => createAvailabilityGrid(availability, ownBookings ?? []),
    [availability, ownBookings],
  );
  const { pressCell, ...choice } = useSlotSelection(grid, availability.maxSlotsPerBooking);
  const { selection, lostRange } = stale ? { selection: null, lostRange: null } : choice;
  const hold = useHoldCourt();
  const [openBlock, setOpenBlock] = useState<TakenBlock | null>(null);
  const openCourt = availability.courts.find(({ id }) => id === openBlock?.courtId);

  const pressBlock = useCallback(
    (block: TakenBlock) => {
      if (block.bookingId) navigation.navigate('BookingDetail', { bookingId: block.bookingId });
      else setOpenBlock(block);
    },
    [navigation],
  );

  return (
    <>
      <CourtGrid
        courts={availability.courts}
        slots={grid.slots}
        blocks={grid.blocks}
        selection={selection}
        initialTime={grid.slots.find(({ start }) => getTimePart(start) === initialTime)?.start}
        stale={stale}
        onCellPress={pressCell}
        onBlockPress={pressBlock}
        onRefresh={onRefresh}
      />
      <SelectionBar {...{ clubId, availability, selection, lostRange, hold }} />
      {openBlock && openCourt && (
        <TakenBlockSheet
          clubId={clubId}
          courtLabel={openCourt.label}
          block={openBlock}
          slots={grid.slots}
          hold={hold}
          onClose={() => setOpenBlock(null)}
        />
      )}
      <LostTimeSheet hold={hold} />
    </>
  );
}
