import { useServices } from '@/services/ServicesContext';
import type { Destination } from '@/services/types';
import { ListRow } from '@/shared/components';
import { showErrorToast } from '@/shared/helpers/toast';

export function DirectionsRow({ address, ...destination }: Destination & { address: string }) {
  const { systemApps } = useServices();
  const openDirections = () =>
    systemApps.openDirections(destination).catch(() => showErrorToast("Couldn't open a maps app"));

  return (
    <ListRow
      icon="directions"
      title="Directions"
      subtitle={address}
      onPress={() => void openDirections()}
    />
  );
}
