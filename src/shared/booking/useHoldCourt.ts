import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getApiError, getErrorText } from '@/api/errorText';
import { useCreateBooking } from '@/hooks/apis/booking/useCreateBooking';
import type { CourtRange } from '@/shared/courtGrid/model';
import { playErrorHaptic } from '@/shared/helpers/haptics';
import { showErrorToast } from '@/shared/helpers/toast';

export type CourtTime = CourtRange & { clubId: string };

export type CourtHold = ReturnType<typeof useHoldCourt>;

/** Holds a court and opens Checkout. Render `SlotConflictSheet` with the result, for a taken time. */
export function useHoldCourt() {
  const navigation = useNavigation();
  const createBooking = useCreateBooking();
  const [conflictingTime, setConflictingTime] = useState<CourtTime | null>(null);

  const holdCourt = (time: CourtTime, onSettled?: () => void) => {
    const { courtId, start, end } = time;
    createBooking.mutate(
      { courtId, start, end },
      {
        onSuccess: ({ id }) => {
          setConflictingTime(null);
          navigation.navigate('Checkout', { targetType: 'booking', targetId: id });
        },
        onError: (error) => {
          const isTaken = getApiError(error)?.code === 'slot_taken';
          setConflictingTime(isTaken ? time : null);
          if (isTaken) playErrorHaptic();
          else showErrorToast(getErrorText(error));
        },
        onSettled,
      },
    );
  };

  const { isPending, variables } = createBooking;
  return {
    holdCourt,
    isPending,
    isHolding: ({ courtId, start }: CourtRange) =>
      isPending && variables.courtId === courtId && variables.start === start,
    conflictingTime,
    setConflictingTime,
  };
}
