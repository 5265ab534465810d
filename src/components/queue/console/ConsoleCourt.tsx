import { useEffect, useState } from 'react';

import type { Queue, QueueCourt } from '@/api/generated/api.schemas';
import { advanceQueue } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Button } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { CourtCard } from '../CourtCard';
import { listCourtPlayers, listStack } from '../queueSelectors';
import { AssignCourtSheet } from './AssignCourtSheet';
import { CourtMenu } from './CourtMenu';

const NEW_GAME_LOCK_MS = 1_200;

/**
 * True for a moment after `gameKey` changes. The second tap of a double tap can land after the
 * response to the first, when `expectedVersion` would no longer stop it from ending the new game.
 */
function useIsNewGame(gameKey: string): boolean {
  const [settledKey, setSettledKey] = useState(gameKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(gameKey), NEW_GAME_LOCK_MS);
    return () => clearTimeout(timer);
  }, [gameKey]);
  return gameKey !== settledKey;
}

type ConsoleCourtProps = { queue: Queue; court: QueueCourt; now: number };

export function ConsoleCourt({ queue, court, now }: ConsoleCourtProps) {
  const advance = useQueueCommand(queue.sessionId, advanceQueue);
  const menu = useDisclosure();
  const assignSheet = useDisclosure();
  const players = listCourtPlayers(queue, court.id);
  const isFree = players.length === 0;
  const isNewGame = useIsNewGame(players.map(({ id, gameCount }) => id + gameCount).join());

  return (
    <CourtCard queue={queue} court={court} now={now} onPress={isFree ? undefined : menu.open}>
      {isFree ? (
        <Button
          requiresNetwork
          variant="tonal"
          size="small"
          label="Pick players"
          aria-label={`Pick players for ${court.label}`}
          disabled={listStack(queue).length === 0}
          onPress={assignSheet.open}
        />
      ) : (
        <Button
          requiresNetwork
          size="small"
          label="Game over"
          aria-label={`Game over on ${court.label}`}
          disabled={isNewGame}
          loading={advance.isPending}
          onPress={() => advance.mutate({ courtId: court.id, expectedVersion: queue.version })}
        />
      )}
      <CourtMenu
        queue={queue}
        court={court}
        visible={menu.isOpen}
        onAssign={assignSheet.open}
        onClose={menu.close}
      />
      {assignSheet.isOpen && (
        <AssignCourtSheet queue={queue} court={court} onClose={assignSheet.close} />
      )}
    </CourtCard>
  );
}
