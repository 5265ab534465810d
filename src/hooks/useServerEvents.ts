import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { EventStream } from '@/api/eventStream';
import type { Notification } from '@/api/generated/api.schemas';
import { invalidateServerQueries } from '@/api/queryClient';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { clearAccount } from '@/store/authThunks';
import { useAppDispatch } from '@/store/hooks';

const QUEUE_KEY = 'queue';
/** Long enough to fetch and draw the queue before other requests compete with it. */
const QUEUE_PRIORITY_MS = 500;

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
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    /** A notification reports a change that someone else made to any of the user's data. */
    function refetchNotifiedData({ kind }: Notification) {
      if (kind !== 'queue') {
        void invalidateServerQueries(queryClient);
        return;
      }
      // A `queue` event follows every queue notification, and refetches the queue itself.
      clearTimeout(refetchTimer);
      refetchTimer = setTimeout(
        () => void invalidateServerQueries(queryClient, QUEUE_KEY),
        QUEUE_PRIORITY_MS,
      );
    }

    const stream = new EventStream({
      onEvent({ event, data }) {
        if (event === 'queue') {
          void queryClient.invalidateQueries({ queryKey: [QUEUE_KEY] });
        } else if (event === 'notification') {
          const notification = JSON.parse(data) as Notification;
          refetchNotifiedData(notification);
          onNotification(notification);
        }
      },
      onReconnect: () => void invalidateServerQueries(queryClient),
      onUnauthenticated: () => void dispatch(clearAccount()),
    });
    return () => {
      clearTimeout(refetchTimer);
      stream.close();
    };
  }, [dispatch, isOnline, onNotification, queryClient]);
}
