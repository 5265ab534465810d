import { useState } from 'react';

import type { Queue, QueueCourt, QueuePlayer } from '@/api/generated/api.schemas';
import { removeQueuePlayers, substituteQueuePlayer } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { ActionSheet, SelectSheet } from '@/shared/components';

import { formatCallNames, getQueuePlayerName } from '../playerNames';
import { GROUP_SIZE, listCourtPlayers, listPlayers, listStackEntries } from '../queueSelectors';

type Step =
  { kind: 'outgoing' } | { kind: 'remove' } | { kind: 'incoming'; outgoingPlayerId?: string };

const STEP_TITLES = {
  outgoing: 'Who comes off?',
  incoming: 'Who goes on?',
  remove: 'Who is going home?',
};

type CourtMenuProps = {
  queue: Queue;
  court: QueueCourt;
  visible: boolean;
  onAssign: () => void;
  onClose: () => void;
};

function toOption(player: QueuePlayer) {
  return { value: player.id, label: getQueuePlayerName(player) };
}

export function CourtMenu({ queue, court, visible, onAssign, onClose }: CourtMenuProps) {
  const substitute = useQueueCommand(queue.sessionId, substituteQueuePlayer);
  const remove = useQueueCommand(queue.sessionId, removeQueuePlayers);
  const [step, setStep] = useState<Step | null>(null);
  const players = listCourtPlayers(queue, court.id);
  const waitingPlayers = listPlayers(listStackEntries(queue));
  const substitutionProps = { requiresNetwork: true, disabled: waitingPlayers.length === 0 };

  function handleSelect(playerId: string) {
    if (step?.kind === 'outgoing') setStep({ kind: 'incoming', outgoingPlayerId: playerId });
    if (step?.kind === 'remove') remove.mutate({ playerIds: [playerId] });
    if (step?.kind === 'incoming') {
      substitute.mutate({
        courtId: court.id,
        outgoingPlayerId: step.outgoingPlayerId,
        incomingPlayerId: playerId,
      });
    }
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={court.label}
        subtitle={formatCallNames(queue, players)}
        onClose={onClose}
        actions={[
          players.length < GROUP_SIZE && {
            ...substitutionProps,
            icon: 'account-plus-outline',
            label: 'Add a player',
            onPress: () => setStep({ kind: 'incoming' }),
          },
          {
            ...substitutionProps,
            icon: 'swap-horizontal',
            label: 'Swap a player',
            description: 'They trade places with someone in the stack',
            onPress: () => setStep({ kind: 'outgoing' }),
          },
          {
            ...substitutionProps,
            icon: 'account-group-outline',
            label: 'Pick different players',
            onPress: onAssign,
          },
          {
            icon: 'account-remove-outline',
            label: 'Remove a player',
            destructive: true,
            requiresNetwork: true,
            onPress: () => setStep({ kind: 'remove' }),
          },
        ]}
      />
      {step && (
        <SelectSheet
          visible
          key={step.kind}
          title={STEP_TITLES[step.kind]}
          options={(step.kind === 'incoming' ? waitingPlayers : players).map(toOption)}
          value={undefined}
          onSelect={handleSelect}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
