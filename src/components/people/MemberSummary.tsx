import { useNavigation } from '@react-navigation/native';

import type { Club, MemberDetail } from '@/api/generated/api.schemas';
import { Avatar, Caption, Card, ListRow, Notice, Row, StatTile } from '@/shared/components';
import { formatDate } from '@/shared/helpers/dates';
import { formatMoney, formatMoneyCompact } from '@/shared/helpers/money';
import { formatNumber } from '@/shared/helpers/numbers';
import { getMemberName } from '@/shared/helpers/playerName';
import { formatSkillLabel } from '@/shared/helpers/skill';
import { joinDetails } from '@/shared/helpers/text';

import { MemberTags } from './MemberRow';

export type MemberProps = { club: Club; member: MemberDetail };

export function MemberSummary({ club, member }: MemberProps) {
  const navigation = useNavigation();
  const name = getMemberName(member);
  const openAmounts = joinDetails(
    member.dueAmount > 0 && `${formatMoney(member.dueAmount, club.currency)} to collect`,
    member.owedAmount > 0 && `${formatMoney(member.owedAmount, club.currency)} to hand back`,
  );

  return (
    <>
      <Card>
        <ListRow flush leading={<Avatar name={name} size={56} />} title={member.email}>
          <Caption>
            {joinDetails(
              member.skill !== null && formatSkillLabel(member.skill),
              `Joined ${formatDate(member.joinedAt, 'MMM yyyy')}`,
            )}
          </Caption>
          <MemberTags member={member} />
        </ListRow>
      </Card>
      <Row>
        <StatTile
          value={formatNumber(member.bookingCount)}
          label={member.bookingCount === 1 ? 'Booking' : 'Bookings'}
        />
        <StatTile
          value={formatNumber(member.noShowCount)}
          label={member.noShowCount === 1 ? 'No-show' : 'No-shows'}
        />
        <StatTile value={formatMoneyCompact(member.paidAmount, club.currency)} label="Paid" />
      </Row>
      {openAmounts ? (
        <Notice
          tone="warning"
          icon="cash-register"
          message={openAmounts}
          action={{
            label: 'Payments',
            onPress: () =>
              navigation.navigate('ConsolePayments', {
                clubId: club.id,
                view: member.dueAmount > 0 ? undefined : 'owed',
              }),
          }}
        />
      ) : null}
    </>
  );
}
