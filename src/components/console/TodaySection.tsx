import { useNavigation } from '@react-navigation/native';

import type { ClubToday } from '@/api/generated/api.schemas';
import {
  Button,
  Caption,
  HighlightCard,
  Notice,
  Row,
  Stack,
  StatTile,
  Tag,
  Text,
} from '@/shared/components';
import { formatMoney, formatMoneyCompact } from '@/shared/helpers/money';
import { formatNumber } from '@/shared/helpers/numbers';
import { joinDetails } from '@/shared/helpers/text';

export function TodaySection({ clubId, today }: { clubId: string; today: ClubToday }) {
  const navigation = useNavigation();
  const openSchedule = () => navigation.navigate('ConsoleSchedule', { clubId });
  const openPayments = () => navigation.navigate('ConsolePayments', { clubId });
  const openRefunds = () => navigation.navigate('ConsolePayments', { clubId, view: 'owed' });

  return (
    <>
      <Row>
        <StatTile value={`${today.courtUsePercent}%`} label="Courts used" onPress={openSchedule} />
        <StatTile
          value={formatNumber(today.bookingCount)}
          label={today.bookingCount === 1 ? 'Booking' : 'Bookings'}
          onPress={openSchedule}
        />
        <StatTile
          value={formatMoneyCompact(today.dueAmount, today.currency)}
          label="To collect"
          onPress={openPayments}
        />
      </Row>
      {today.liveSessions.map((session) => (
        <LiveSessionCard key={session.id} session={session} />
      ))}
      {today.owedAmount > 0 && (
        <Notice
          tone="warning"
          icon="cash-refund"
          message={`${formatMoney(today.owedAmount, today.currency)} in refunds to hand back`}
          action={{ label: 'Review', onPress: openRefunds }}
        />
      )}
    </>
  );
}

function LiveSessionCard({ session }: { session: ClubToday['liveSessions'][number] }) {
  const navigation = useNavigation();
  return (
    <HighlightCard>
      <Row gap="md">
        <Stack fill gap="xs" align="flex-start">
          <Tag label="Live" tone="accent" dot uppercase />
          <Text variant="heading" color="onInverse">
            {session.title}
          </Text>
          <Caption color="onInverseSecondary">
            {joinDetails(`${session.playingCount} playing`, `${session.waitingCount} waiting`)}
          </Caption>
        </Stack>
        <Button
          variant="accent"
          size="small"
          label="Run queue"
          onPress={() => navigation.navigate('RunQueue', { sessionId: session.id })}
        />
      </Row>
    </HighlightCard>
  );
}
