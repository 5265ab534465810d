import { useMySessions } from '@/hooks/apis/sessions/useMySessions';
import { ListCard, SectionLabel } from '@/shared/components';

import { SessionRow } from './SessionRow';

/** The user's joined, held and waitlisted sessions. Renders nothing when there are none. */
export function MySessionsSection() {
  const sessions = useMySessions().data ?? [];
  if (sessions.length === 0) return null;

  return (
    <>
      <SectionLabel title="Open play" />
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListCard>
    </>
  );
}
