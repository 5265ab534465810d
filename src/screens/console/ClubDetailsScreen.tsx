import type { Club } from '@/api/generated/api.schemas';
import { ClubPhotoField } from '@/components/console/ClubPhotoField';
import { SettingsForm } from '@/components/console/SettingsForm';
import type { ScreenProps } from '@/navigation/types';
import { ClubDetailsFields } from '@/shared/clubForm/ClubDetailsFields';
import { ClubRegionFields } from '@/shared/clubForm/ClubRegionFields';
import { formatCoordinates } from '@/shared/clubForm/coordinates';
import { clubDetailsSchema, clubRegionSchema } from '@/shared/clubForm/schemas';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { useZodForm } from '@/shared/hooks/useZodForm';

const detailsSchema = clubDetailsSchema
  .extend(clubRegionSchema.shape)
  .transform(({ coordinates, ...details }) => ({ ...details, ...coordinates }));

const TITLE = 'Club details';

export function ClubDetailsScreen({ route }: ScreenProps<'ConsoleClubDetails'>) {
  return (
    <StaffClubLoader waitForRefresh clubId={route.params.clubId} title={TITLE}>
      {(club) => <ClubDetailsForm club={club} />}
    </StaffClubLoader>
  );
}

function ClubDetailsForm({ club }: { club: Club }) {
  const { name, address, city, timezone, currency } = club;
  const coordinates = formatCoordinates(club);
  const form = useZodForm(detailsSchema, { name, address, city, coordinates, timezone, currency });

  return (
    <SettingsForm club={club} title={TITLE} form={form}>
      <ClubPhotoField club={club} />
      <ClubDetailsFields />
      <ClubRegionFields disabled={!club.canChangeRegion} />
    </SettingsForm>
  );
}
