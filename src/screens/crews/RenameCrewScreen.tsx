import { CrewLoader } from '@/components/crews/CrewLoader';
import { CrewNameForm } from '@/components/crews/CrewNameForm';
import { useRenameCrew } from '@/hooks/apis/crews/useRenameCrew';
import type { ScreenProps } from '@/navigation/types';

const TITLE = 'Rename crew';

export function RenameCrewScreen({ navigation, route }: ScreenProps<'RenameCrew'>) {
  const { crewId } = route.params;
  const renameCrew = useRenameCrew(crewId);
  return (
    <CrewLoader crewId={crewId} title={TITLE}>
      {(crew) => (
        <CrewNameForm
          title={TITLE}
          submitLabel="Save"
          initialName={crew.name}
          mutation={renameCrew}
          onSaved={() => navigation.goBack()}
        />
      )}
    </CrewLoader>
  );
}
