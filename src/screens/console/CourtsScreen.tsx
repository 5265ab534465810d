import type { Club } from '@/api/generated/api.schemas';
import { CourtOrderSheet } from '@/components/console/CourtOrderSheet';
import { ActiveCourtRow, InactiveCourtRow } from '@/components/console/CourtRow';
import { AddCourtSheet } from '@/components/console/CourtSheets';
import type { ScreenProps } from '@/navigation/types';
import { MAX_COURT_COUNT } from '@/shared/clubForm/schemas';
import { ActionBar, IconButton, Screen, VirtualList } from '@/shared/components';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

const TITLE = 'Courts';

export function CourtsScreen({ route }: ScreenProps<'ConsoleCourts'>) {
  return (
    <StaffClubLoader clubId={route.params.clubId} title={TITLE}>
      {(club) => <CourtList club={club} />}
    </StaffClubLoader>
  );
}

function CourtList({ club }: { club: Club }) {
  const addSheet = useDisclosure();
  const orderSheet = useDisclosure();
  const courts = [...club.courts, ...club.inactiveCourts];

  return (
    <Screen
      title={TITLE}
      subtitle={club.name}
      scroll={false}
      trailing={
        club.courts.length > 1 && (
          <IconButton icon="swap-vertical" label="Reorder courts" onPress={orderSheet.open} />
        )
      }
      footer={
        <ActionBar
          disabledReason={
            courts.length >= MAX_COURT_COUNT && `A club can have ${MAX_COURT_COUNT} courts.`
          }
          action={{
            label: 'Add a court',
            icon: 'plus',
            requiresNetwork: true,
            onPress: addSheet.open,
          }}
        />
      }
    >
      <VirtualList
        items={courts}
        getKey={(court) => court.id}
        getSectionLabel={(court) => (court.active ? 'Active' : 'Inactive')}
        renderItem={(court) =>
          court.active ? <ActiveCourtRow court={court} /> : <InactiveCourtRow court={court} />
        }
      />
      {addSheet.isOpen && <AddCourtSheet club={club} onClose={addSheet.close} />}
      {orderSheet.isOpen && <CourtOrderSheet club={club} onClose={orderSheet.close} />}
    </Screen>
  );
}
