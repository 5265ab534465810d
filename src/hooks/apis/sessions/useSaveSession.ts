import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CreateSessionBody } from '@/api/generated/api.schemas';
import { createSession, updateSession } from '@/api/generated/sessions';

/** Updates the session `sessionId`, or creates one at the club when it is undefined. */
export function useSaveSession(clubId: string, sessionId: string | undefined) {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: ({ weekCount, skipConflicts, ...settings }: CreateSessionBody) =>
      sessionId
        ? updateSession(sessionId, settings)
        : createSession(clubId, { ...settings, id, weekCount, skipConflicts }),
    meta: { errorToast: false },
  });
}
