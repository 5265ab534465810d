import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Reservation, Schedule } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { ActionBar } from '@/shared/components';
import { CourtGrid } from '@/shared/courtGrid/CourtGrid';
import { type CourtRange, overlapsCourtRange } from '@/shared/courtGrid/model';
import { updateSelection } from '@/shared/courtGrid/selection';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';

import { ReopenCourtsSheet } from './ReopenCourtsSheet';
import { ReservationSheet } from './ReservationSheet';
import {
  createScheduleGrid,
  findInitialTime,
  getReservationTitle,
  type ScheduleBlock,
} from './scheduleGrid';

type ScheduleDayProps = { clubId: string; schedule: Schedule; onRefresh: () => Promise<unknown> };

/** One date's grid, with its selection, action bar and sheets. */
export function ScheduleDay({ clubId, schedule, onRefresh }: ScheduleDayProps) {
  const navigation = useNavigation();
  const { slots, blocks } = useMemo(() => createScheduleGrid(schedule), [schedule]);
  const [selection, setSelection] = useState<CourtRange | null>(null);
  const [selectedReservation, setSelectedReservation] = useState<Reservation | null>(null);
  const { courts, date, maxSlotsPerBooking: maxSlotCount } = schedule;
  const isClosedDay = schedule.slots.every(({ closed }) => closed);
  if (selection && blocks.some((block) => overlapsCourtRange(block, selection))) setSelection(null);

  const handleCellPress = useCallback(
    (cell: CourtRange) =>
      setSelection((current) => updateSelection(current, cell, { blocks, maxSlotCount })),
    [blocks, maxSlotCount],
  );
  const handleBlockPress = useCallback(
    ({ reservation }: ScheduleBlock) => {
      if (reservation.kind === 'session')
        navigation.navigate('SessionDetail', { sessionId: reservation.id });
      else setSelectedReservation(reservation);
    },
    [navigation],
  );
  const closeSheet = () => setSelectedReservation(null);

  return (
    <>
      <CourtGrid
        {...{ courts, slots, blocks, selection, onRefresh }}
        initialTime={findInitialTime(schedule, getServerNow())}
        onCellPress={handleCellPress}
        onBlockPress={handleBlockPress}
      />
      {selection ? (
        <ActionBar
          title={courts.find(({ id }) => id === selection.courtId)?.label}
          subtitle={formatClubTimeRange(selection.start, selection.end)}
          action={{
            label: 'Book',
            requiresNetwork: true,
            onPress: () => navigation.navigate('DeskBooking', { clubId, date, ...selection }),
          }}
        />
      ) : (
        <ActionBar
          title={isClosedDay ? 'Closed on this day' : 'Book for someone'}
          subtitle={isClosedDay ? 'No slots to book' : 'Tap free slots to start'}
          action={{
            label: 'Close courts',
            variant: 'tonal',
            requiresNetwork: true,
            onPress: () => navigation.navigate('CreateClosure', { clubId, date }),
          }}
        />
      )}
      {selectedReservation?.kind === 'closure' && (
        <ReopenCourtsSheet
          closureId={selectedReservation.id}
          reason={getReservationTitle(selectedReservation)}
          onClose={closeSheet}
        />
      )}
      {selectedReservation && selectedReservation.kind !== 'closure' && (
        <ReservationSheet
          {...{ clubId, schedule }}
          reservation={selectedReservation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
