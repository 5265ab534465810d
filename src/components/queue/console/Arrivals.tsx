import { useState } from 'react';

import type { AbsentParty, Queue } from '@/api/generated/api.schemas';
import { checkInToQueue } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import {
  Avatar,
  BottomSheet,
  Button,
  Caption,
  ErrorNotice,
  ListRow,
  Row,
  SearchField,
  SheetList,
} from '@/shared/components';
import { joinDetails } from '@/shared/helpers/text';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { WalkInSheet } from './WalkInSheet';

const SEARCH_THRESHOLD = 8;

type PartyRowProps = { sessionId: string; party: AbsentParty; isAbsent: boolean };

function PartyRow({ sessionId, party, isAbsent }: PartyRowProps) {
  const checkIn = useQueueCommand(sessionId, checkInToQueue, { errorToast: false });
  return (
    <ListRow
      leading={<Avatar name={party.name} />}
      title={party.name}
      subtitle={joinDetails(
        party.partySize > 1 && `Party of ${party.partySize}`,
        isAbsent && party.hasLeft && 'Left earlier',
      )}
      action={
        <Button
          requiresNetwork
          variant="tonal"
          size="small"
          label={isAbsent ? 'Check in' : 'Checked in'}
          aria-label={isAbsent ? `Check in ${party.name}` : `${party.name} is checked in`}
          disabled={!isAbsent}
          loading={checkIn.isPending}
          onPress={() => checkIn.mutate({ sessionEntryId: party.sessionEntryId })}
        />
      }
    >
      <ErrorNotice error={checkIn.error} />
    </ListRow>
  );
}

type ArrivalsProps = { queue: Queue; parties: AbsentParty[] };

function CheckInSheet({ queue, parties, onClose }: ArrivalsProps & { onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  // Rows keep their positions after a check-in, so the next press cannot hit another player.
  const [listedParties] = useState(parties);
  const absentIds = parties.map((party) => party.sessionEntryId);
  const matches = listedParties.filter(({ name }) => name.toLowerCase().includes(searchTerm));
  return (
    <BottomSheet
      visible
      title="Check players in"
      subtitle="They join the back of the stack."
      scroll={false}
      onClose={onClose}
    >
      {listedParties.length > SEARCH_THRESHOLD && (
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      )}
      <SheetList
        data={matches}
        keyExtractor={(party) => party.sessionEntryId}
        renderItem={({ item: party }) => (
          <PartyRow
            sessionId={queue.sessionId}
            party={party}
            isAbsent={absentIds.includes(party.sessionEntryId)}
          />
        )}
        ListEmptyComponent={
          <Caption align="center">Nobody by that name is still to arrive.</Caption>
        }
      />
    </BottomSheet>
  );
}

/** The two ways in which staff add players to the stack. */
export function Arrivals({ queue, parties }: ArrivalsProps) {
  const checkInSheet = useDisclosure();
  const walkInSheet = useDisclosure();
  const buttonProps = {
    fill: true,
    requiresNetwork: true,
    variant: 'outline',
    size: 'small',
  } as const;
  return (
    <Row>
      {parties.length > 0 && (
        <Button
          {...buttonProps}
          icon="account-check-outline"
          label={`Check in (${parties.length})`}
          onPress={checkInSheet.open}
        />
      )}
      <Button {...buttonProps} icon="plus" label="Add walk-in" onPress={walkInSheet.open} />
      {checkInSheet.isOpen && (
        <CheckInSheet queue={queue} parties={parties} onClose={checkInSheet.close} />
      )}
      {walkInSheet.isOpen && (
        <WalkInSheet sessionId={queue.sessionId} onClose={walkInSheet.close} />
      )}
    </Row>
  );
}
