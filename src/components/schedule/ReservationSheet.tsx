import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Reservation, Schedule } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { useSettlePayments } from '@/hooks/apis/desk/useSettlePayments';
import { useSetNoShow } from '@/hooks/apis/schedule/useSetNoShow';
import { BottomSheet, Button, ErrorNotice, ListRow, Row, Tag } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { CancelReservationSheet } from './CancelReservationSheet';
import { MoveBookingSheet } from './MoveBookingSheet';
import { getReservationStatus, getReservationTitle } from './scheduleGrid';

type ReservationSheetProps = {
  clubId: string;
  schedule: Schedule;
  reservation: Reservation;
  onClose: () => void;
};
type Step = 'overview' | 'move' | 'cancel';

/** What staff can do with a booking or a lesson. */
export function ReservationSheet(props: ReservationSheetProps) {
  const [step, setStep] = useState<Step>('overview');
  if (step === 'move') return <MoveBookingSheet {...props} />;
  if (step === 'cancel')
    return <CancelReservationSheet {...props} currency={props.schedule.currency} />;
  return <Overview {...props} onStepChange={setStep} />;
}

function Overview(props: ReservationSheetProps & { onStepChange: (step: Step) => void }) {
  const { clubId, schedule, reservation, onClose, onStepChange } = props;
  const { id, userId, payment, noShow, start, end, coachName } = reservation;
  const navigation = useNavigation();
  const isOffline = !useIsOnline();
  const settlement = useSettlePayments(clubId);
  const noShowChange = useSetNoShow(id);
  const isConfirmedBooking = reservation.kind === 'booking' && !reservation.held;

  const closeWithToast = (text: string) => ({
    onSuccess: () => {
      onClose();
      showSuccessToast(text);
    },
  });
  const openMember = (memberId: string) => {
    onClose();
    navigation.navigate('ConsoleMember', { clubId, userId: memberId });
  };
  const collectButton = payment?.settlement === 'due' && (
    <Button
      requiresNetwork
      label={`Collect ${formatMoney(payment.amount, schedule.currency)}`}
      loading={settlement.isPending}
      onPress={() =>
        settlement.mutate(
          { action: 'collect', paymentIds: [payment.id] },
          closeWithToast('Payment collected'),
        )
      }
    />
  );

  return (
    <BottomSheet
      visible
      title={getReservationTitle(reservation)}
      subtitle={joinDetails(reservation.courtLabel, formatClubTimeRange(start, end))}
      footer={collectButton}
      onClose={onClose}
    >
      <Row wrap gap="xs">
        <Tag tone="neutral" {...getReservationStatus(reservation)} />
        {coachName && <Tag tone="primary" label={`Lesson with ${coachName}`} />}
        {reservation.repeats && <Tag tone="primary" label="Weekly" />}
        {userId === null && <Tag tone="neutral" label="No account" />}
      </Row>
      <View>
        {userId && payment && (
          <ListRow icon="account-outline" title="View member" onPress={() => openMember(userId)} />
        )}
        {isConfirmedBooking && Date.parse(end) > getServerNow() && (
          <ListRow
            icon="swap-horizontal"
            title="Move to another court"
            disabled={isOffline}
            onPress={() => onStepChange('move')}
          />
        )}
        {isConfirmedBooking && Date.parse(start) <= getServerNow() && (
          <ListRow
            icon="account-off-outline"
            title={noShow ? 'Undo no-show' : 'Mark as no-show'}
            trailing={null}
            disabled={isOffline || noShowChange.isPending}
            onPress={() =>
              noShowChange.mutate(
                !noShow,
                closeWithToast(noShow ? 'No-show removed' : 'Marked as a no-show'),
              )
            }
          />
        )}
        <ListRow
          icon="close-circle-outline"
          iconTone="error"
          titleColor="error"
          title={`Cancel ${reservation.kind}`}
          trailing={null}
          disabled={isOffline}
          onPress={() => onStepChange('cancel')}
        />
      </View>
      <ErrorNotice error={settlement.error ?? noShowChange.error} />
    </BottomSheet>
  );
}
