import { useMutation } from '@tanstack/react-query';

import { deleteSlotAlert } from '@/api/generated/slot-alerts';

export function useDeleteSlotAlert() {
  return useMutation({ mutationFn: (alertId: string) => deleteSlotAlert(alertId) });
}
