import { useNavigation } from '@react-navigation/native';

import type { Club } from '@/api/generated/api.schemas';
import { ClosureFields } from '@/components/schedule/ClosureFields';
import { closureSchema, createClosureDefaults } from '@/components/schedule/closureSchema';
import { useCreateClosure } from '@/hooks/apis/schedule/useCreateClosure';
import type { ScreenProps } from '@/navigation/types';
import { ActionBar, FormScreen, Notice } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';
import { ScheduleImpactSheet } from '@/shared/scheduleImpact/ScheduleImpactSheet';

const TITLE = 'Close courts';

export function CreateClosureScreen({ route }: ScreenProps<'CreateClosure'>) {
  const { clubId, date } = route.params;
  return (
    <StaffClubLoader waitForRefresh clubId={clubId} title={TITLE}>
      {(club) => <ClosureForm club={club} date={date && date > club.today ? date : club.today} />}
    </StaffClubLoader>
  );
}

function ClosureForm({ club, date }: { club: Club; date: string }) {
  const navigation = useNavigation();
  const form = useZodForm(closureSchema, createClosureDefaults(club, date));
  const change = useCreateClosure(club.id, () => {
    showSuccessToast('The courts are closed');
    navigation.goBack();
  });

  const footer = (
    <ActionBar
      action={{
        label: TITLE,
        requiresNetwork: true,
        loading: change.isPending,
        onPress: form.handleSubmit(change.submit),
      }}
    />
  );

  return (
    <FormScreen
      title={TITLE}
      subtitle={club.name}
      isDirty={form.formState.isDirty}
      mutation={change}
      footer={footer}
    >
      <ClosureFields club={club} form={form} />
      <Notice message="If anyone is affected, you'll see who before anything changes." />
      <ScheduleImpactSheet
        change={change}
        title="Close these courts?"
        confirmLabel="Close and refund"
      />
    </FormScreen>
  );
}
