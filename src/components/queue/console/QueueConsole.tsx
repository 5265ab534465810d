import { memo } from 'react';

import type { Queue, QueueConsole as ConsoleData } from '@/api/generated/api.schemas';
import { ActionBar, Caption, Notice, SectionHeader } from '@/shared/components';
import { formatClubDateTimeRange } from '@/shared/helpers/clubTime';
import { formatCount, joinDetails } from '@/shared/helpers/text';
import { useNow } from '@/shared/hooks/useNow';

import { CourtPages } from '../CourtPages';
import { CLOCK_INTERVAL_MS } from '../queueText';
import { AlertCard } from './AlertCard';
import { Arrivals } from './Arrivals';
import { ConsoleCourt } from './ConsoleCourt';
import { ConsoleStack } from './ConsoleStack';
import { EndSessionButton } from './EndSessionButton';
import { StartBar } from './StartBar';
import { UndoBar } from './UndoBar';

type ConsoleProps = { queue: Queue; data: ConsoleData };

/** Memoised, because the screen renders after every poll, and most polls change nothing. */
export const ConsoleBody = memo(function ConsoleBody({ queue, data }: ConsoleProps) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const isLive = queue.status === 'live';
  return (
    <>
      {isLive ? (
        <CourtPages
          courts={queue.courts}
          renderCourt={(court) => (
            <ConsoleCourt key={court.id} queue={queue} court={court} now={now} />
          )}
        />
      ) : (
        <Notice
          icon="clock-outline"
          title={queue.title}
          message={joinDetails(
            formatClubDateTimeRange(queue.start, queue.end),
            formatCount(queue.courts.length, 'court'),
          )}
        />
      )}
      {/* Below the courts, so that an alert never shifts a Game over button during a press. */}
      {data.alert && <AlertCard queue={queue} alert={data.alert} />}
      <Arrivals queue={queue} parties={data.absentParties} />
      <SectionHeader title="The stack" />
      <ConsoleStack queue={queue} now={now} />
      {isLive && <EndSessionButton sessionId={queue.sessionId} />}
    </>
  );
});

export function ConsoleFooter({ queue, data }: ConsoleProps) {
  if (queue.status === 'scheduled') return <StartBar queue={queue} parties={data.absentParties} />;
  return (
    <ActionBar>
      {data.lastCommand ? (
        <UndoBar queue={queue} command={data.lastCommand} />
      ) : (
        <Caption align="center">Tap Game over as each game ends.</Caption>
      )}
    </ActionBar>
  );
}
