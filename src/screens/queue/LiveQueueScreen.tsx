import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Queue } from '@/api/generated/api.schemas';
import { ConnectionTag } from '@/components/queue/ConnectionTag';
import { CourtCard } from '@/components/queue/CourtCard';
import { CourtPages } from '@/components/queue/CourtPages';
import { MatchOfferNotice } from '@/components/queue/MatchOfferNotice';
import { PlayerActions } from '@/components/queue/PlayerActions';
import { PlayerStack } from '@/components/queue/PlayerStack';
import { isQueueClosed } from '@/components/queue/queueSelectors';
import { CLOCK_INTERVAL_MS } from '@/components/queue/queueText';
import { StatusCard } from '@/components/queue/StatusCard';
import { useQueue } from '@/hooks/apis/queue/useQueue';
import type { ScreenProps } from '@/navigation/types';
import { Button, Screen, ScreenLoader, SectionHeader } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';

const TITLE = 'Live queue';

/** Memoised, because the screen renders after every poll, and most polls change nothing. */
const LiveQueueBody = memo(function LiveQueueBody({ queue }: { queue: Queue }) {
  const { sessionId } = queue;
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <>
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
          <CourtPages
            courts={queue.courts}
            ownCourtId={queue.myEntry?.courtId}
            renderCourt={(court) => (
              <CourtCard key={court.id} queue={queue} court={court} now={now} />
            )}
          />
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
    </>
  );
});

export function LiveQueueScreen({ route }: ScreenProps<'LiveQueue'>) {
  const query = useQueue(route.params.sessionId);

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
          <LiveQueueBody queue={queue} />
        </Screen>
      )}
    </ScreenLoader>
  );
}
