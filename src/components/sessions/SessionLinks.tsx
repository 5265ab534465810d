import { useNavigation } from '@react-navigation/native';

import type { SessionDetail } from '@/api/generated/api.schemas';
import { ListCard, ListRow } from '@/shared/components';
import { formatTotal } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';

/** The live queue and the user's receipt, when they exist. */
export function SessionLinks({ session }: { session: SessionDetail }) {
  const navigation = useNavigation();
  const { id, receipt } = session;
  const showsQueue =
    session.queueOpen && session.status === 'live' && session.myEntry?.status !== 'joined';
  if (!showsQueue && !receipt) return null;

  return (
    <ListCard>
      {showsQueue && (
        <ListRow
          icon="format-list-numbered"
          title="Live queue"
          subtitle="See who's on court and who's next"
          onPress={() => navigation.navigate('LiveQueue', { sessionId: id })}
        />
      )}
      {receipt && (
        <ListRow
          icon="receipt-text-outline"
          title="Receipt"
          subtitle={joinDetails(
            formatTotal(receipt.total, receipt.currency),
            receipt.status === 'due' && 'Pay at the club',
          )}
          onPress={() => navigation.navigate('ReceiptDetail', { receiptId: receipt.id })}
        />
      )}
    </ListCard>
  );
}
