import { useState } from 'react';

import type { SessionDetail, SessionParty } from '@/api/generated/api.schemas';
import { useRemoveSessionEntry } from '@/hooks/apis/sessions/useRemoveSessionEntry';
import { useUserId } from '@/hooks/useUserId';
import {
  Avatar,
  BottomSheet,
  ConfirmSheet,
  IconButton,
  ListRow,
  SectionLabel,
  SheetList,
  Tag,
} from '@/shared/components';
import { getPlayerName } from '@/shared/helpers/playerName';
import { formatSkill } from '@/shared/helpers/skill';

import { formatAttendance, formatGuests, isSessionOpen } from './sessionText';

const SECTIONS = [
  { status: 'joined', title: null },
  { status: 'held', title: 'Not confirmed yet' },
  { status: 'waitlisted', title: 'Waitlist' },
] as const;

type PlayersSheetProps = { session: SessionDetail; onClose: () => void };

export function PlayersSheet({ session, onClose }: PlayersSheetProps) {
  const [partyToRemove, setPartyToRemove] = useState<SessionParty | null>(null);
  if (partyToRemove) {
    return <RemovePartySheet party={partyToRemove} onClose={() => setPartyToRemove(null)} />;
  }

  const canRemove = session.isStaff && isSessionOpen(session);
  const rows = SECTIONS.flatMap(({ status, title }) =>
    session.parties
      .filter((party) => party.status === status)
      .map((party, index) => ({ party, sectionTitle: index === 0 ? title : null })),
  );
  return (
    <BottomSheet
      visible
      title="Players"
      subtitle={formatAttendance(session)}
      scroll={false}
      onClose={onClose}
    >
      <SheetList
        data={rows}
        keyExtractor={({ party }) => party.entryId}
        renderItem={({ item: { party, sectionTitle } }) => (
          <>
            {sectionTitle && <SectionLabel title={sectionTitle} />}
            <PartyRow
              party={party}
              onRemove={canRemove ? () => setPartyToRemove(party) : undefined}
            />
          </>
        )}
      />
    </BottomSheet>
  );
}

function PartyRow({ party, onRemove }: { party: SessionParty; onRemove?: () => void }) {
  const name = getPlayerName(party.player);
  const { id, skill } = party.player;
  const isMe = id === useUserId();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isMe ? `${name} (you)` : name}
      subtitle={formatGuests(party)}
      trailing={skill === null ? null : <Tag label={formatSkill(skill)} />}
      action={
        onRemove && (
          <IconButton
            variant="plain"
            icon="account-remove-outline"
            label={`Remove ${name}`}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

function RemovePartySheet({ party, onClose }: { party: SessionParty; onClose: () => void }) {
  const removeEntry = useRemoveSessionEntry();
  return (
    <ConfirmSheet
      visible
      destructive
      title={`Remove ${getPlayerName(party.player)}?`}
      message="We'll tell them, and refund anything they paid for this session."
      confirmLabel="Remove"
      loading={removeEntry.isPending}
      error={removeEntry.error}
      onConfirm={() => removeEntry.mutate(party.entryId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
