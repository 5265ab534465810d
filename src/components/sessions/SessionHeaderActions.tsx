import type { SessionDetail } from '@/api/generated/api.schemas';
import { useShareLink } from '@/hooks/useShareLink';
import { IconButton, Row } from '@/shared/components';
import { formatClubDateTime } from '@/shared/helpers/clubTime';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { ManageSessionSheet } from './ManageSessionSheet';

export function SessionHeaderActions({ session }: { session: SessionDetail }) {
  const shareLink = useShareLink();
  const manageSheet = useDisclosure();
  const message = `Come play: ${session.title} at ${session.clubName}, ${formatClubDateTime(session.start)}.`;

  return (
    <Row gap="sm">
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={() => void shareLink(message, `sessions/${session.id}`)}
      />
      {session.isStaff && (
        <>
          <IconButton icon="dots-vertical" label="Manage session" onPress={manageSheet.open} />
          <ManageSessionSheet
            session={session}
            visible={manageSheet.isOpen}
            onClose={manageSheet.close}
          />
        </>
      )}
    </Row>
  );
}
