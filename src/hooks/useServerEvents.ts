import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { EventStream } from '@/api/eventStream';
import type { Notification } from '@/api/generated/api.schemas';
import { invalidateServerQueries } from '@/api/queryClient';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { clearAccount } from '@/store/authThunks';
import { useAppDispatch } from '@/store/hooks';

/** Keeps the event stream open while online, and refetches what each event has changed. */
export function useServerEvents(onNotification: (notification: Notification) => void): void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      // Events were missed while offline, so everything is refetched when the connection returns.
      return () => void invalidateServerQueries(queryClient);
    }
    const stream = new EventStream({
      onEvent({ event, data }) {
        if (event === 'queue') {
          void queryClient.invalidateQueries({ queryKey: ['queue'] });
        } else if (event === 'notification') {
          // A notification reports a change that someone else made to any of the user's data.
          void invalidateServerQueries(queryClient);
          onNotification(JSON.parse(data) as Notification);
        }
      },
      onReconnect: () => void invalidateServerQueries(queryClient),
      onUnauthenticated: () => void dispatch(clearAccount()),
    });
    return () => stream.close();
  }, [dispatch, isOnline, onNotification, queryClient]);
}
