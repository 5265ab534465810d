import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

/** Tracks a system permission. It is read again when the user returns from Settings. */
export function usePermission(serviceName: 'location' | 'pushGateway') {
  const services = useServices();
  const { permission } = services[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];

  const { data: status } = useQuery({
    queryKey,
    queryFn: () => permission.getStatus(),
    networkMode: 'always',
    staleTime: 0,
    meta: { deviceData: true },
  });

  async function requestPermission() {
    const newStatus = await permission.request();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  /** The system prompts only once; after that, only Settings can change the permission. */
  const changePermission = () =>
    status === 'undetermined' ? requestPermission() : services.systemApps.openSettings();

  return { status, request: requestPermission, change: changePermission };
}
