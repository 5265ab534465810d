import { useQuery } from '@tanstack/react-query';

import { getUnreadCount } from '@/api/generated/notifications';

import { NOTIFICATIONS_QUERY_KEY } from './useNotifications';

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'],
    queryFn: () => getUnreadCount(),
    meta: { persist: true },
  });
  return data?.count ?? 0;
}
