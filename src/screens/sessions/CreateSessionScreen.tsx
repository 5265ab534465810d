import { SessionForm } from '@/components/sessions/SessionForm';
import { useClub } from '@/hooks/apis/clubs/useClub';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';

const TITLE = 'New session';

export function CreateSessionScreen({ route }: ScreenProps<'CreateSession'>) {
  const { clubId, date } = route.params;
  return (
    <ScreenLoader query={useClub(clubId)} title={TITLE}>
      {(club) => <SessionForm title={TITLE} club={club} date={date} />}
    </ScreenLoader>
  );
}
