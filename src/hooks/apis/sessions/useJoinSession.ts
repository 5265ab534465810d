import { useMutation } from '@tanstack/react-query';

import type { CreateSessionEntryBody } from '@/api/generated/api.schemas';
import { createSessionEntry } from '@/api/generated/sessions';

export function useJoinSession(sessionId: string) {
  return useMutation({
    mutationFn: (party: CreateSessionEntryBody) => createSessionEntry(sessionId, party),
  });
}
