import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { AbsentParty, Queue } from '@/api/generated/api.schemas';
import { startQueue } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { ActionBar, Caption, SwitchRow } from '@/shared/components';
import { formatCount } from '@/shared/helpers/text';

function AddCourtsBar({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('EditSession', { sessionId });
  return (
    <ActionBar action={{ label: 'Add courts', requiresNetwork: true, onPress: openEditor }}>
      <Caption align="center">The queue needs at least one court.</Caption>
    </ActionBar>
  );
}

export function StartBar({ queue, parties }: { queue: Queue; parties: AbsentParty[] }) {
  const startCommand = useQueueCommand(queue.sessionId, startQueue);
  // Once players check in one by one, those who have not are probably not at the club.
  const [userChoice, setUserChoice] = useState<boolean | null>(null);
  const checkInAll = userChoice ?? queue.entries.length === 0;
  const absentCount = parties.reduce(
    (sum, party) => sum + (party.hasLeft ? 0 : party.partySize),
    0,
  );
  if (queue.courts.length === 0) return <AddCourtsBar sessionId={queue.sessionId} />;

  return (
    <ActionBar
      action={{
        label: 'Start the queue',
        requiresNetwork: true,
        loading: startCommand.isPending,
        onPress: () => startCommand.mutate({ checkInAll }),
      }}
    >
      {absentCount > 0 && (
        <SwitchRow
          flush
          label="Check everyone in"
          description={`Adds ${formatCount(absentCount, 'player')}, in the order they joined`}
          value={checkInAll}
          onChange={setUserChoice}
        />
      )}
    </ActionBar>
  );
}
