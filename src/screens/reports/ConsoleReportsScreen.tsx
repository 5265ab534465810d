import { ClubReport } from '@/components/reports/ClubReport';
import { useClub } from '@/hooks/apis/clubs/useClub';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';

export function ConsoleReportsScreen({ route }: ScreenProps<'ConsoleReports'>) {
  return (
    <ScreenLoader query={useClub(route.params.clubId)} title="Reports">
      {(club) => <ClubReport club={club} />}
    </ScreenLoader>
  );
}
