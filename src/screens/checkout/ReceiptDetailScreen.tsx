import type { Receipt } from '@/api/generated/api.schemas';
import { ReceiptCard } from '@/components/checkout/ReceiptCard';
import { describePoints, formatReceipt } from '@/components/checkout/receiptText';
import { useReceipt } from '@/hooks/apis/receipts/useReceipt';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { IconButton, ListCard, ListRow, Screen, ScreenLoader } from '@/shared/components';
import { showErrorToast } from '@/shared/helpers/toast';

export function ReceiptDetailScreen({ route, navigation }: ScreenProps<'ReceiptDetail'>) {
  const receiptQuery = useReceipt(route.params.receiptId);
  const { shareSheet } = useServices();
  const shareReceipt = (receipt: Receipt) =>
    shareSheet
      .shareText(formatReceipt(receipt))
      .catch(() => showErrorToast("Couldn't share this receipt"));

  return (
    <ScreenLoader query={receiptQuery} title="Receipt">
      {(receipt) => {
        const { clubId } = receipt;
        const pointsText = describePoints(receipt);
        const shareButton = (
          <IconButton
            icon="share-variant-outline"
            label="Share receipt"
            onPress={() => void shareReceipt(receipt)}
          />
        );
        return (
          <Screen title="Receipt" query={receiptQuery} trailing={shareButton}>
            <ReceiptCard receipt={receipt} />
            <ListCard>
              {pointsText && (
                <ListRow
                  icon="star-four-points"
                  title="Your points"
                  subtitle={pointsText}
                  onPress={() => navigation.navigate('RewardHistory', { clubId })}
                />
              )}
              {receipt.targetType === 'booking' && (
                <ListRow
                  icon="calendar-clock"
                  title="View booking"
                  onPress={() =>
                    navigation.navigate(
                      'BookingDetail',
                      { bookingId: receipt.targetId },
                      { pop: true },
                    )
                  }
                />
              )}
              <ListRow
                icon="map-marker-outline"
                title="View club"
                onPress={() => navigation.navigate('ClubDetail', { clubId })}
              />
            </ListCard>
          </Screen>
        );
      }}
    </ScreenLoader>
  );
}
