import type { ComponentProps } from 'react';

import type { Court } from '@/api/generated/api.schemas';
import { useActivateCourt } from '@/hooks/apis/courts/useActivateCourt';
import { useDeactivateCourt } from '@/hooks/apis/courts/useDeactivateCourt';
import { Button, ListRow } from '@/shared/components';
import { describeCourtSetting } from '@/shared/courtGrid/model';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { ScheduleImpactSheet } from '@/shared/scheduleImpact/ScheduleImpactSheet';

import { EditCourtSheet } from './CourtSheets';

function CourtRow({
  court,
  ...rowProps
}: { court: Court } & Partial<ComponentProps<typeof ListRow>>) {
  return (
    <ListRow
      icon={court.indoor ? 'home-outline' : 'weather-sunny'}
      title={court.label}
      subtitle={describeCourtSetting(court)}
      {...rowProps}
    />
  );
}

export function ActiveCourtRow({ court }: { court: Court }) {
  const editSheet = useDisclosure();
  const deactivation = useDeactivateCourt(court.id, () =>
    showSuccessToast(`${court.label} deactivated`),
  );

  function deactivateCourt() {
    editSheet.close();
    deactivation.submit();
  }

  return (
    <>
      <CourtRow court={court} disabled={deactivation.isPending} onPress={editSheet.open} />
      {editSheet.isOpen && (
        <EditCourtSheet court={court} onDeactivate={deactivateCourt} onClose={editSheet.close} />
      )}
      <ScheduleImpactSheet
        change={deactivation}
        title={`Deactivate ${court.label}?`}
        confirmLabel="Deactivate court"
      />
    </>
  );
}

export function InactiveCourtRow({ court }: { court: Court }) {
  const activateCourt = useActivateCourt(court.id);
  const handleActivated = () => showSuccessToast(`${court.label} can be booked again`);
  return (
    <CourtRow
      court={court}
      iconTone="neutral"
      action={
        <Button
          requiresNetwork
          variant="tonal"
          size="small"
          label="Activate"
          aria-label={`Activate ${court.label}`}
          loading={activateCourt.isPending}
          onPress={() => activateCourt.mutate(undefined, { onSuccess: handleActivated })}
        />
      }
    />
  );
}
