import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { ClubAvailability } from '@/api/generated/api.schemas';
import { useUpcomingBookings } from '@/hooks/apis/booking/useUpcomingBookings';
import { SlotConflictSheet } from '@/shared/booking/AlternativesSheet';
import { useHoldCourt } from '@/shared/booking/useHoldCourt';
import { CourtGrid } from '@/shared/courtGrid/CourtGrid';
import { getTimePart } from '@/shared/helpers/clubTime';
import { useStructuralSharing } from '@/shared/hooks/useStructuralSharing';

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
  const latestGrid = useMemo(
    () => createAvailabilityGrid(availability, ownBookings ?? []),
    [availability, ownBookings],
  );
  // Most refetches leave most cells as they were, and those do not render again.
  const grid = useStructuralSharing(latestGrid);
  const { handleCellPress, ...currentSelection } = useSlotSelection(
    grid,
    availability.maxSlotsPerBooking,
  );
  const { selection, conflictingRange } = stale
    ? { selection: null, conflictingRange: null }
    : currentSelection;
  const hold = useHoldCourt();
  const [pressedBlock, setPressedBlock] = useState<TakenBlock | null>(null);
  const pressedCourt = availability.courts.find(({ id }) => id === pressedBlock?.courtId);

  const handleBlockPress = useCallback(
    (block: TakenBlock) => {
      if (block.bookingId) navigation.navigate('BookingDetail', { bookingId: block.bookingId });
      else setPressedBlock(block);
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
        onCellPress={handleCellPress}
        onBlockPress={handleBlockPress}
        onRefresh={onRefresh}
      />
      <SelectionBar {...{ clubId, availability, selection, conflictingRange, hold }} />
      {pressedBlock && pressedCourt && (
        <TakenBlockSheet
          clubId={clubId}
          courtLabel={pressedCourt.label}
          block={pressedBlock}
          slots={grid.slots}
          hold={hold}
          onClose={() => setPressedBlock(null)}
        />
      )}
      <SlotConflictSheet hold={hold} />
    </>
  );
}
