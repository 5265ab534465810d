import type { DeskBalance } from '@/api/generated/api.schemas';
import { Avatar, Icon, ListRow, Row, Text } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';

import { formatPaymentStart, getPayerName } from './deskText';

type BalanceRowProps = { balance: DeskBalance; currency: string; onPress: () => void };

function describePayments({ payments: [first, ...others] }: DeskBalance): string {
  return joinDetails(
    first?.title,
    first && formatPaymentStart(first),
    others.length > 0 && `${others.length} more`,
  );
}

export function BalanceRow({ balance, currency, onPress }: BalanceRowProps) {
  const name = getPayerName(balance);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={balance.userId === null ? `${name} (guest)` : name}
      subtitle={describePayments(balance)}
      onPress={onPress}
      trailing={
        <Row gap="xxs">
          <Text variant="heading">{formatMoney(balance.total, currency)}</Text>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </Row>
      }
    />
  );
}
