import { useQuery } from '@tanstack/react-query';

import { listMySlotAlerts } from '@/api/generated/slot-alerts';

export function useSlotAlerts() {
  return useQuery({
    queryKey: ['slotAlerts'],
    queryFn: async () => (await listMySlotAlerts()).items,
    meta: { persist: true },
  });
}
