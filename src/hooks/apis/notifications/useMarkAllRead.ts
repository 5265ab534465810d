import { useMutation } from '@tanstack/react-query';

import { markAllNotificationsRead } from '@/api/generated/notifications';

export function useMarkAllRead() {
  return useMutation({ mutationFn: () => markAllNotificationsRead() });
}
