import { useServices } from '@/services/ServicesContext';
import type { Destination } from '@/services/types';
import { showErrorToast } from '@/shared/helpers/toast';

export function useOpenDirections() {
  const { systemApps } = useServices();
  return ({ name, lat, lng }: Destination) =>
    systemApps
      .openDirections({ name, lat, lng })
      .catch(() => showErrorToast("Couldn't open a maps app"));
}
