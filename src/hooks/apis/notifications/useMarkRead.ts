import { useMutation, useQueryClient } from '@tanstack/react-query';

import { markNotificationRead } from '@/api/generated/notifications';

import { NOTIFICATIONS_QUERY_KEY } from './useNotifications';

/** Runs as the user leaves for the subject, so a failure only leaves the notification unread. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId: string) => markNotificationRead(notificationId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
    meta: { errorToast: false, invalidate: false },
  });
}
