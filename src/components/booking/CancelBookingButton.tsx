import type { Booking } from '@/api/generated/api.schemas';
import { useCancelBooking } from '@/hooks/apis/booking/useCancelBooking';
import { Button, type ButtonProps, ConfirmSheet, Text } from '@/shared/components';
import { formatClubDateTimeRange } from '@/shared/helpers/clubTime';
import { joinDetails } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { describeRefund } from '@/shared/payments/refundText';

type CancelBookingButtonProps = Omit<ButtonProps, 'onPress'> & { booking: Booking };

function getSheetText({ receipt, currency }: Booking) {
  return receipt
    ? {
        title: 'Cancel this booking?',
        message: describeRefund(receipt, currency),
        confirmLabel: 'Yes, cancel it',
        cancelLabel: 'Keep my booking',
      }
    : {
        title: 'Release this court?',
        message: "You haven't been charged. Someone else can book it right away.",
        confirmLabel: 'Yes, release it',
        cancelLabel: 'Keep holding it',
      };
}

/** Cancels a booking or releases a hold, after stating the refund. */
export function CancelBookingButton({ booking, ...buttonProps }: CancelBookingButtonProps) {
  const cancellation = useCancelBooking(booking.id);
  const sheet = useConfirmation(cancellation);

  const onSuccess = ({ receipt }: Booking) => {
    sheet.close();
    showSuccessToast(receipt ? 'Booking cancelled' : 'Court released');
  };

  return (
    <>
      <Button requiresNetwork disabled={!booking.canCancel} onPress={sheet.open} {...buttonProps} />
      <ConfirmSheet
        {...sheet.sheetProps}
        {...getSheetText(booking)}
        destructive
        onConfirm={() => cancellation.mutate(undefined, { onSuccess })}
      >
        <Text variant="bodyStrong">
          {joinDetails(booking.courtLabel, formatClubDateTimeRange(booking.start, booking.end))}
        </Text>
      </ConfirmSheet>
    </>
  );
}
