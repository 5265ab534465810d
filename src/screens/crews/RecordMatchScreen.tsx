import { CrewLoader } from '@/components/crews/CrewLoader';
import { MatchForm } from '@/components/crews/MatchForm';
import { createInitialValues } from '@/components/crews/matchFormValues';
import { useRecordResult } from '@/hooks/apis/crews/useRecordResult';
import { useUserId } from '@/hooks/useUserId';
import type { ScreenProps } from '@/navigation/types';

const TITLE = 'Record a match';

export function RecordMatchScreen({ route }: ScreenProps<'RecordMatch'>) {
  const { crewId, playerIds } = route.params;
  const userId = useUserId();
  const recordResult = useRecordResult(crewId);

  return (
    <CrewLoader crewId={crewId} title={TITLE}>
      {(crew) => {
        const memberIds = crew.members.map(({ id }) => id);
        return (
          <MatchForm
            title={TITLE}
            crew={crew}
            initialValues={createInitialValues(memberIds, userId, playerIds)}
            mutation={recordResult}
          />
        );
      }}
    </CrewLoader>
  );
}
