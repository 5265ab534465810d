import type { Club } from '@/api/generated/api.schemas';
import { FeatureFields, featureSchema } from '@/components/console/FeatureFields';
import { SettingsForm } from '@/components/console/SettingsForm';
import type { ScreenProps } from '@/navigation/types';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { useZodForm } from '@/shared/hooks/useZodForm';

const TITLE = 'Features and rewards';

export function FeaturesScreen({ route }: ScreenProps<'ConsoleFeatures'>) {
  return (
    <StaffClubLoader waitForRefresh clubId={route.params.clubId} title={TITLE}>
      {(club) => <FeaturesForm club={club} />}
    </StaffClubLoader>
  );
}

function FeaturesForm({ club }: { club: Club }) {
  const { pointsPerUnit, redeemRate } = club.rewardRule;
  const form = useZodForm(featureSchema, {
    features: club.features,
    rewardRule: { pointsPerUnit: String(pointsPerUnit), redeemRate: String(redeemRate) },
  });

  return (
    <SettingsForm club={club} title={TITLE} form={form}>
      <FeatureFields currency={club.currency} />
    </SettingsForm>
  );
}
