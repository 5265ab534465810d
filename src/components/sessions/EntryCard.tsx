import { useEffect, useEffectEvent } from 'react';

import type { SessionEntry } from '@/api/generated/api.schemas';
import { HighlightCard, Notice, Row, Stack, Tag, Text } from '@/shared/components';
import { formatCountdown } from '@/shared/helpers/duration';
import { formatOrdinal } from '@/shared/helpers/numbers';
import { formatCount } from '@/shared/helpers/text';
import { useCountdown } from '@/shared/hooks/useCountdown';
import { describeFreeCancellation } from '@/shared/payments/refundText';

import { formatGuests, formatParty } from './sessionText';

type EntryCardProps = { entry: SessionEntry; onExpire: () => void };

/** The state of the user's own entry in a session that is still open. */
export function EntryCard({ entry, onExpire }: EntryCardProps) {
  if (entry.status === 'held' && entry.expiresAt) {
    return <HoldCard entry={entry} expiresAt={entry.expiresAt} onExpire={onExpire} />;
  }
  if (entry.waitlistPos !== null) {
    const spots = entry.partySize === 1 ? 'a spot opens' : `${entry.partySize} spots open`;
    return (
      <StatusCard
        entry={entry}
        tag="Waitlisted"
        figure={formatOrdinal(entry.waitlistPos)}
        caption={`on the waitlist. When ${spots} for you, we'll email you and you'll have 15 minutes to confirm.`}
      />
    );
  }

  const guests = formatGuests(entry);
  const terms = entry.canCancel
    ? `${describeFreeCancellation(entry.cancelDeadline)}.`
    : 'Free cancellation has ended.';
  return (
    <Notice tone="success" title="You're in" message={guests ? `${guests}. ${terms}` : terms} />
  );
}

function HoldCard({ entry, expiresAt, onExpire }: EntryCardProps & { expiresAt: string }) {
  const seconds = useCountdown(expiresAt);
  const isExpired = seconds === 0;
  const reportExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (isExpired) reportExpiry();
  }, [isExpired]);

  const spots = entry.partySize === 1 ? 'spot' : formatCount(entry.partySize, 'spot');
  const offerTag = entry.partySize === 1 ? 'A spot opened up' : 'Spots opened up';
  return (
    <StatusCard
      entry={entry}
      tag={entry.isOffer ? offerTag : 'Held for you'}
      figure={formatCountdown(seconds)}
      caption={isExpired ? 'Your hold has run out.' : `left to confirm your ${spots}`}
    />
  );
}

type StatusCardProps = { entry: SessionEntry; tag: string; figure: string; caption: string };

function StatusCard({ entry, tag, figure, caption }: StatusCardProps) {
  return (
    <HighlightCard>
      <Row justify="space-between" wrap>
        <Tag uppercase tone="accent" label={tag} />
        <Text variant="caption" color="onInverseSecondary">
          {formatParty(entry.partySize)}
        </Text>
      </Row>
      <Stack gap="none">
        <Text variant="display" color="onInverse" tabular>
          {figure}
        </Text>
        <Text variant="caption" color="onInverseSecondary">
          {caption}
        </Text>
      </Stack>
    </HighlightCard>
  );
}
