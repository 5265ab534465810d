import { useState } from 'react';
import { View } from 'react-native';

import type { Court, Reservation, Schedule } from '@/api/generated/api.schemas';
import { useMoveBooking } from '@/hooks/apis/schedule/useMoveBooking';
import { ConfirmSheet, OptionRow } from '@/shared/components';
import { describeCourtSetting, overlapsCourtRange } from '@/shared/courtGrid/model';
import { showSuccessToast } from '@/shared/helpers/toast';

type MoveBookingSheetProps = { schedule: Schedule; reservation: Reservation; onClose: () => void };

export function MoveBookingSheet({ schedule, reservation, onClose }: MoveBookingSheetProps) {
  const move = useMoveBooking(reservation.id);
  const freeCourts = schedule.courts.filter(
    ({ id }) =>
      !schedule.reservations.some((other) =>
        overlapsCourtRange(other, { ...reservation, courtId: id }),
      ),
  );
  const [target, setTarget] = useState<Court | undefined>(freeCourts[0]);

  function moveTo({ id, label }: Court) {
    const onSuccess = () => {
      onClose();
      showSuccessToast(`Moved to ${label}`);
    };
    move.mutate(id, { onSuccess });
  }

  return (
    <ConfirmSheet
      visible
      title="Move to another court"
      message={
        target
          ? 'The time and price stay the same.'
          : 'No other court is free for the whole booking.'
      }
      confirmLabel={target ? `Move to ${target.label}` : 'Move'}
      disabled={!target}
      loading={move.isPending}
      error={move.error}
      onConfirm={() => target && moveTo(target)}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Free courts">
        {freeCourts.map((court) => (
          <OptionRow
            key={court.id}
            title={court.label}
            subtitle={describeCourtSetting(court)}
            selected={court.id === target?.id}
            onPress={() => setTarget(court)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
