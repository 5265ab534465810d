import { useNavigation } from '@react-navigation/native';

import type { Crew, MatchResult } from '@/api/generated/api.schemas';
import { CrewLoader } from '@/components/crews/CrewLoader';
import { MatchForm } from '@/components/crews/MatchForm';
import { useCorrectResult } from '@/hooks/apis/crews/useCorrectResult';
import { useCrewResult } from '@/hooks/apis/crews/useCrewResult';
import { useDeleteResult } from '@/hooks/apis/crews/useDeleteResult';
import type { ScreenProps } from '@/navigation/types';
import { Button, ConfirmSheet, ScreenLoader } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

const TITLE = 'Edit match';

export function CorrectMatchScreen({ route }: ScreenProps<'CorrectMatch'>) {
  const resultQuery = useCrewResult(route.params.resultId);
  return (
    <CrewLoader crewId={route.params.crewId} title={TITLE}>
      {(crew) => (
        <ScreenLoader query={resultQuery} title={TITLE}>
          {(result) => <CorrectMatchForm crew={crew} result={result} />}
        </ScreenLoader>
      )}
    </CrewLoader>
  );
}

function CorrectMatchForm({ crew, result }: { crew: Crew; result: MatchResult }) {
  const navigation = useNavigation();
  const { teamA, teamB, scoreA, scoreB } = result;
  const correctResult = useCorrectResult(result.id);
  const deleteResult = useDeleteResult(result.id);
  const deleteSheet = useConfirmation(deleteResult);

  function handleDeleted() {
    deleteSheet.close();
    showSuccessToast('Match deleted');
    navigation.goBack();
  }

  return (
    <MatchForm
      title={TITLE}
      crew={crew}
      initialValues={{ teamSize: teamA.length === 1 ? 1 : 2, teamA, teamB, scoreA, scoreB }}
      mutation={correctResult}
      isDiscarded={deleteResult.isPending || deleteResult.isSuccess}
    >
      <Button
        variant="destructiveText"
        size="small"
        label="Delete match"
        onPress={deleteSheet.open}
      />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title="Delete this match?"
        message="It comes off the win table for everyone in the crew."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => deleteResult.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </MatchForm>
  );
}
