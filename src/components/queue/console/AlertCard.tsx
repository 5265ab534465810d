import type { Queue, QueueAlert } from '@/api/generated/api.schemas';
import { callShortHandedGame, splitQueueEntry } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Button, Card, ListRow, Row } from '@/shared/components';

import { getEntryName } from '../playerNames';
import { GROUP_SIZE } from '../queueSelectors';

/** Offers a short-handed game or a split when the stack cannot make a four by itself. */
export function AlertCard({ queue, alert }: { queue: Queue; alert: QueueAlert }) {
  const callShortHanded = useQueueCommand(queue.sessionId, callShortHandedGame);
  const split = useQueueCommand(queue.sessionId, splitQueueEntry);
  const entry = queue.entries.find(({ id }) => id === alert.entryId);
  const splitEntry = queue.entries.find(({ id }) => id === alert.splitEntryId);
  const playerCount = alert.shortHandedPlayerCount;
  if (!entry) return null;

  const name = getEntryName(queue, entry);
  const isIdle = alert.reason === 'courtIdle';
  const buttonProps = { fill: true, requiresNetwork: true, size: 'small' } as const;
  return (
    <Card>
      <ListRow
        flush
        icon="alert-outline"
        iconTone="warning"
        title={isIdle ? 'A court is free' : `${name} skipped twice`}
        subtitle={
          isIdle
            ? `Nobody waiting makes a four with ${name}.`
            : 'Other groups keep making a four first.'
        }
      />
      {(playerCount !== null || splitEntry) && (
        <Row align="stretch">
          {playerCount !== null && (
            <Button
              {...buttonProps}
              label={playerCount === GROUP_SIZE ? 'Play them next' : `Play with ${playerCount}`}
              loading={callShortHanded.isPending}
              onPress={() => callShortHanded.mutate({ entryId: entry.id })}
            />
          )}
          {splitEntry && (
            <Button
              {...buttonProps}
              variant="tonal"
              label={
                splitEntry === entry ? 'Split them up' : `Split ${getEntryName(queue, splitEntry)}`
              }
              loading={split.isPending}
              onPress={() => split.mutate({ entryId: splitEntry.id })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
