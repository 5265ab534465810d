import type { Queue, QueueCourt } from '@/api/generated/api.schemas';
import { advanceQueue } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Button } from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { CourtCard } from '../CourtCard';
import { listCourtPlayers, listStackEntries } from '../queueSelectors';
import { AssignCourtSheet } from './AssignCourtSheet';
import { CourtMenu } from './CourtMenu';

const NEW_GAME_LOCK_MS = 1_200;

/**
 * True for a moment after `gameKey` changes. The second tap of a double tap can arrive after the
 * response to the first, when `expectedVersion` would no longer stop it from ending the new game.
 */
function useIsNewGame(gameKey: string): boolean {
  return gameKey !== useDebouncedValue(gameKey, NEW_GAME_LOCK_MS);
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
          disabled={listStackEntries(queue).length === 0}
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
