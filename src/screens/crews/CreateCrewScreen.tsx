import { CrewNameForm } from '@/components/crews/CrewNameForm';
import { useCreateCrew } from '@/hooks/apis/crews/useCreateCrew';
import type { ScreenProps } from '@/navigation/types';

export function CreateCrewScreen({ navigation }: ScreenProps<'CreateCrew'>) {
  return (
    <CrewNameForm
      title="Create a crew"
      submitLabel="Create crew"
      hint="Next you get a code to invite your friends."
      mutation={useCreateCrew()}
      onSaved={(crew) => navigation.replace('CrewRoom', { crewId: crew.id })}
    />
  );
}
