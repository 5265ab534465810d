import type { Coach } from '@/api/generated/api.schemas';
import { RequestLessonForm } from '@/components/coaching/RequestLessonForm';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useCoach } from '@/hooks/apis/coaching/useCoach';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';

const TITLE = 'Request a lesson';

export function RequestLessonScreen({ route }: ScreenProps<'RequestLesson'>) {
  return (
    <ScreenLoader query={useCoach(route.params.coachId)} title={TITLE}>
      {(coach) => <ClubLoader coach={coach} />}
    </ScreenLoader>
  );
}

function ClubLoader({ coach }: { coach: Coach }) {
  return (
    <ScreenLoader query={useClub(coach.clubId)} title={TITLE}>
      {(club) => <RequestLessonForm coach={coach} club={club} />}
    </ScreenLoader>
  );
}
