import { useNavigation } from '@react-navigation/native';

import type { Receipt } from '@/api/generated/api.schemas';
import { ReceiptRow } from '@/components/checkout/ReceiptRow';
import { useMyReceipts } from '@/hooks/apis/receipts/useMyReceipts';
import { EmptyState, PagedList } from '@/shared/components';
import { formatDate } from '@/shared/helpers/dates';

const renderReceipt = (receipt: Receipt) => <ReceiptRow receipt={receipt} />;

export function ReceiptsScreen() {
  const navigation = useNavigation();
  const receiptsQuery = useMyReceipts();
  const findCourt = () =>
    navigation.navigate('Tabs', { screen: 'Play', params: { view: 'courts' } });

  return (
    <PagedList
      query={receiptsQuery}
      getKey={(receipt) => receipt.id}
      getSectionLabel={(receipt) => formatDate(receipt.issuedAt, 'MMMM yyyy')}
      renderItem={renderReceipt}
      empty={
        <EmptyState
          title="No receipts yet"
          message="Every booking, session and lesson you confirm leaves a receipt here."
          action={{ label: 'Find a court', onPress: findCourt }}
        />
      }
    />
  );
}
