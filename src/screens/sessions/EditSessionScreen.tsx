import type { SessionDetail } from '@/api/generated/api.schemas';
import { SessionForm } from '@/components/sessions/SessionForm';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useSession } from '@/hooks/apis/sessions/useSession';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';

const TITLE = 'Edit session';

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>) {
  const query = useSession(route.params.sessionId);
  // The form saves every field, so cached values would overwrite another staff member's edit.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <ScreenLoader query={{ ...query, data }} title={TITLE}>
      {(session) => <EditSessionForm session={session} />}
    </ScreenLoader>
  );
}

function EditSessionForm({ session }: { session: SessionDetail }) {
  return (
    <ScreenLoader query={useClub(session.clubId)} title={TITLE}>
      {(club) => <SessionForm title={TITLE} club={club} session={session} />}
    </ScreenLoader>
  );
}
