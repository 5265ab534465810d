import { listMyNotifications } from '@/api/generated/notifications';

import { usePagedQuery } from '../usePagedQuery';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications() {
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'list'],
    fetchPage: (cursor) => listMyNotifications({ cursor }),
    meta: { persist: true },
  });
}
