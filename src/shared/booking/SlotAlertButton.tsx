import { useCreateSlotAlert } from '@/hooks/apis/booking/useCreateSlotAlert';
import { useSlotAlerts } from '@/hooks/apis/booking/useSlotAlerts';
import { Button, ErrorNotice, Notice } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';

import type { CourtTime } from './useHoldCourt';

const ALERT_TEXT = "We'll notify and email you if it opens up.";

type SlotAlertButtonProps = {
  time: CourtTime;
  /** Watches every court of the club instead of `time.courtId`. */
  anyCourt: boolean;
  disabled: boolean;
  onCreated: () => void;
};

export function SlotAlertButton({ time, anyCourt, disabled, onCreated }: SlotAlertButtonProps) {
  const { clubId, start, end } = time;
  const courtId = anyCourt ? null : time.courtId;
  const createAlert = useCreateSlotAlert();
  const isWatched = useSlotAlerts().data?.some(
    (alert) =>
      alert.clubId === clubId &&
      alert.courtId === courtId &&
      alert.start === start &&
      alert.end === end,
  );
  if (isWatched) {
    return (
      <Notice icon="bell-check-outline" message={`You're watching this time. ${ALERT_TEXT}`} />
    );
  }

  const onSuccess = () => {
    onCreated();
    showSuccessToast('Alert set', ALERT_TEXT);
  };

  return (
    <>
      <ErrorNotice error={createAlert.error} />
      <Button
        requiresNetwork
        variant="outline"
        icon="bell-plus-outline"
        label={anyCourt ? 'Alert me if a court opens' : 'Alert me if this court opens'}
        disabled={disabled}
        loading={createAlert.isPending}
        onPress={() => createAlert.mutate({ clubId, courtId, start, end }, { onSuccess })}
      />
    </>
  );
}
