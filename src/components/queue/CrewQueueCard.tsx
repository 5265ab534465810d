import { useNavigation } from '@react-navigation/native';

import type { Queue, QueueEntry } from '@/api/generated/api.schemas';
import { combineCrewEntries, separateCrewEntry } from '@/api/generated/queue';
import { useActiveQueue } from '@/hooks/apis/queue/useActiveQueue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Button, Caption, HighlightCard, Row, Stack, Text } from '@/shared/components';
import { joinDetails } from '@/shared/helpers/text';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { EntryPickerSheet } from './EntryPickerSheet';
import { MatchOfferNotice } from './MatchOfferNotice';
import { formatCallNames } from './playerNames';
import { getActiveEntry, GROUP_SIZE } from './queueSelectors';
import { getStatusHeadline } from './queueText';

type CrewProps = { crewId: string; memberIds: string[] };

type QueueUpSheetProps = CrewProps & { queue: Queue; entries: QueueEntry[]; onClose: () => void };

function QueueUpSheet({ queue, entries, crewId, memberIds, onClose }: QueueUpSheetProps) {
  const combine = useQueueCommand(queue.sessionId, combineCrewEntries, { errorToast: false });

  function handleConfirm(selection: QueueEntry[]) {
    const userIds = selection
      .flatMap((entry) => entry.userIds)
      .filter((id) => memberIds.includes(id));
    combine.mutate({ crewId, userIds }, { onSuccess: onClose });
  }

  return (
    <EntryPickerSheet
      queue={queue}
      title="Queue up together"
      subtitle="You'll share the spot of whoever is furthest back."
      entries={entries}
      requiredEntryId={queue.myEntry?.id}
      confirmLabel="Queue together"
      command={combine}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

function CrewStatus({ queue, crewId, memberIds }: CrewProps & { queue: Queue }) {
  const navigation = useNavigation();
  const separate = useQueueCommand(queue.sessionId, (id) => separateCrewEntry(id));
  const sheet = useDisclosure();
  const entry = getActiveEntry(queue);
  const isMember = (userId: string) => memberIds.includes(userId);
  const crewEntries = queue.entries.filter(({ userIds }) => userIds.some(isMember));
  const presentCount = crewEntries.flatMap(({ userIds }) => userIds).filter(isMember).length;
  const isCombined = entry?.crewId === crewId;
  const isWaiting = entry !== null && entry.state !== 'onCourt';
  const canQueueUp = isWaiting && crewEntries.length > 1 && entry.playerCount < GROUP_SIZE;
  const openQueue = () => navigation.navigate('LiveQueue', { sessionId: queue.sessionId });

  return (
    <HighlightCard>
      <Stack gap="xxs">
        <Text variant="heading" color="onInverse">
          {`${queue.title} ${queue.status === 'live' ? 'is live' : 'starts soon'}`}
        </Text>
        <Caption color="onInverseSecondary">
          {isCombined
            ? joinDetails(
                `${formatCallNames(queue, entry.players)} together`,
                getStatusHeadline(queue, entry),
              )
            : `${presentCount} of your crew ${presentCount === 1 ? 'is' : 'are'} checked in`}
        </Caption>
      </Stack>
      <Row wrap>
        {canQueueUp && (
          <Button
            requiresNetwork
            variant="accent"
            size="small"
            label={isCombined ? 'Add more' : 'Queue up'}
            onPress={sheet.open}
          />
        )}
        {isCombined && isWaiting && (
          <Button
            requiresNetwork
            variant="tonal"
            size="small"
            label="Separate"
            loading={separate.isPending}
            onPress={() => separate.mutate()}
          />
        )}
        <Button
          variant={canQueueUp ? 'tonal' : 'accent'}
          size="small"
          label={entry ? 'See queue' : 'Check in'}
          onPress={openQueue}
        />
      </Row>
      {sheet.isOpen && (
        <QueueUpSheet
          queue={queue}
          entries={crewEntries}
          crewId={crewId}
          memberIds={memberIds}
          onClose={sheet.close}
        />
      )}
    </HighlightCard>
  );
}

/** The crew room's view of the user's active queue. Renders nothing when there is none. */
export function CrewQueueCard(props: CrewProps) {
  const { data: queue } = useActiveQueue();
  if (!queue) return null;
  return (
    <>
      <CrewStatus queue={queue} {...props} />
      {queue.matchOffer?.crewId === props.crewId && <MatchOfferNotice offer={queue.matchOffer} />}
    </>
  );
}
