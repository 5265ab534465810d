import { SessionForm } from '@/components/sessions/SessionForm';
import { useClub } from '@/hooks/apis/clubs/useClub';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';
import { dateSchema } from '@/shared/helpers/schemas';

const TITLE = 'New session';

export function CreateSessionScreen({ route }: ScreenProps<'CreateSession'>) {
  // A deep link can carry any text as the date.
  const date = dateSchema.safeParse(route.params.date).data;
  return (
    <ScreenLoader query={useClub(route.params.clubId)} title={TITLE}>
      {(club) => <SessionForm title={TITLE} club={club} date={date} />}
    </ScreenLoader>
  );
}
