import { useNavigation } from '@react-navigation/native';

import { ConnectionTag } from '@/components/queue/ConnectionTag';
import { CourtCard, CourtCardGrid } from '@/components/queue/CourtCard';
import { MatchOfferNotice } from '@/components/queue/MatchOfferNotice';
import { PlayerActions } from '@/components/queue/PlayerActions';
import { PlayerStack } from '@/components/queue/PlayerStack';
import { isQueueClosed } from '@/components/queue/queueSelectors';
import { StatusCard } from '@/components/queue/StatusCard';
import { useQueue } from '@/hooks/apis/queue/useQueue';
import type { ScreenProps } from '@/navigation/types';
import { Button, Screen, ScreenLoader, SectionHeader } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';

const TITLE = 'Live queue';

export function LiveQueueScreen({ route }: ScreenProps<'LiveQueue'>) {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const query = useQueue(sessionId);
  const now = useNow(3_000);

  return (
    <ScreenLoader title={TITLE} query={query}>
      {(queue) => (
        <Screen
          title={TITLE}
          subtitle={queue.title}
          trailing={<ConnectionTag queue={queue} isError={query.isError} />}
          query={query}
          footer={!isQueueClosed(queue) && <PlayerActions queue={queue} />}
        >
          <StatusCard queue={queue} now={now} />
          {queue.matchOffer && <MatchOfferNotice offer={queue.matchOffer} />}
          {queue.console && !isQueueClosed(queue) && (
            <Button
              variant="outline"
              size="small"
              label="Run the queue"
              onPress={() => navigation.navigate('RunQueue', { sessionId })}
            />
          )}
          {queue.status === 'live' && (
            <>
              <SectionHeader title="On court" />
              <CourtCardGrid>
                {queue.courts.map((court) => (
                  <CourtCard key={court.id} queue={queue} court={court} now={now} />
                ))}
              </CourtCardGrid>
            </>
          )}
          {isQueueClosed(queue) ? (
            <Button
              variant="tonal"
              label="Find another session"
              onPress={() => navigation.navigate('SessionList', { clubId: queue.clubId })}
            />
          ) : (
            <>
              <SectionHeader title="The stack" />
              <PlayerStack queue={queue} now={now} />
            </>
          )}
        </Screen>
      )}
    </ScreenLoader>
  );
}
