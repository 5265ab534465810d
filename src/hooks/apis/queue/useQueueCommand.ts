import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Queue } from '@/api/generated/api.schemas';
import { playSelectionHaptic } from '@/shared/helpers/haptics';

import { getQueueKey } from './useQueue';

/** A mutation over a generated queue operation. Each returns the queue, which is shown at once. */
export function useQueueCommand<Body = void>(
  sessionId: string,
  sendCommand: (sessionId: string, body: Body) => Promise<Queue>,
  meta?: { errorToast: boolean },
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => sendCommand(sessionId, body),
    meta,
    onSuccess: (queue) => {
      playSelectionHaptic();
      queryClient.setQueryData<Queue>(getQueueKey(sessionId), (cached) =>
        cached && cached.version > queue.version ? cached : queue,
      );
    },
  });
}
