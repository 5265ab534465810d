import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import type { Club } from '@/api/generated/api.schemas';
import { useUpdateOpeningHours } from '@/hooks/apis/console/useUpdateOpeningHours';
import type { ScreenProps } from '@/navigation/types';
import { DEFAULT_HOURS, OpeningHoursFields } from '@/shared/clubForm/OpeningHoursFields';
import { openingHoursSchema } from '@/shared/clubForm/schemas';
import { ActionBar, FormScreen, Notice } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { groupOpeningHours } from '@/shared/helpers/openingHours';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useZodForm } from '@/shared/hooks/useZodForm';
import { ScheduleImpactSheet } from '@/shared/scheduleImpact/ScheduleImpactSheet';

const TITLE = 'Opening hours';

export function HoursScreen({ route }: ScreenProps<'ConsoleHours'>) {
  return (
    <StaffClubLoader waitForRefresh clubId={route.params.clubId} title={TITLE}>
      {(club) => <HoursForm club={club} />}
    </StaffClubLoader>
  );
}

function HoursForm({ club }: { club: Club }) {
  const navigation = useNavigation();
  const groups = groupOpeningHours(club.openingHours);
  const form = useZodForm(openingHoursSchema, {
    openingHours: groups.length > 0 ? groups : [{ weekdays: [], ...DEFAULT_HOURS }],
  });
  const change = useUpdateOpeningHours(club.id, () => {
    showSuccessToast('Opening hours saved');
    navigation.goBack();
  });

  return (
    <FormScreen
      title={TITLE}
      subtitle={club.name}
      isDirty={form.formState.isDirty}
      mutation={change}
      footer={
        <ActionBar
          action={{
            label: 'Save',
            requiresNetwork: true,
            loading: change.isPending,
            onPress: form.handleSubmit(({ openingHours }) => change.submit(openingHours)),
          }}
        />
      }
    >
      <FormProvider {...form}>
        <OpeningHoursFields />
      </FormProvider>
      <Notice message="If shorter hours affect anyone, you'll see who before anything changes. For a holiday, add a closure in Schedule." />
      <ScheduleImpactSheet change={change} title="Shorten the hours?" confirmLabel="Change hours" />
    </FormScreen>
  );
}
