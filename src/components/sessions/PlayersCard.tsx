import type { SessionDetail } from '@/api/generated/api.schemas';
import {
  AvatarStack,
  Button,
  Caption,
  Card,
  ProgressBar,
  Row,
  Tag,
  Text,
} from '@/shared/components';
import { getPlayerName } from '@/shared/helpers/playerName';
import { formatCount } from '@/shared/helpers/text';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { getSpotsTag } from '@/shared/sessions/sessionTags';

import { PlayersSheet } from './PlayersSheet';
import { formatAttendance, isSessionOpen } from './sessionText';

export function PlayersCard({ session }: { session: SessionDetail }) {
  const sheet = useDisclosure();
  const { capacity, spotsLeft, parties, waitlistCount } = session;
  const names = parties
    .filter(({ status }) => status === 'joined')
    .map(({ player }) => getPlayerName(player));
  const isOpen = isSessionOpen(session);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="heading">{formatAttendance(session)}</Text>
        {isOpen && <Tag {...getSpotsTag(session)} />}
      </Row>
      <ProgressBar label="Spots taken" progress={1 - spotsLeft / capacity} />
      {parties.length > 0 && (
        <Row justify="space-between" wrap>
          <AvatarStack names={names} />
          <Button variant="text" size="small" label="See players" onPress={sheet.open} />
        </Row>
      )}
      {isOpen && spotsLeft === capacity && <Caption>Nobody has joined yet.</Caption>}
      {isOpen && waitlistCount > 0 && (
        <Caption>{formatCount(waitlistCount, 'party', 'parties')} on the waitlist</Caption>
      )}
      {sheet.isOpen && <PlayersSheet session={session} onClose={sheet.close} />}
    </Card>
  );
}
