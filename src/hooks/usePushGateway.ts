import { useCallback, useEffect } from 'react';

import type { Notification } from '@/api/generated/api.schemas';
import { getSubjectPath } from '@/api/subjectPaths';
import { useServices } from '@/services/ServicesContext';

import { usePermission } from './usePermission';
import { useUserId } from './useUserId';

/** A refused push loses nothing, because the in-app list holds every notification. */
function ignoreRefusal(): void {}

/** Registers the phone's push token, and returns a function that presents a notification. */
export function usePushGateway() {
  const { pushGateway } = useServices();
  const userId = useUserId();
  const isPermitted = usePermission('pushGateway').status === 'granted';

  useEffect(() => {
    if (isPermitted) {
      pushGateway
        .getToken()
        .then((token) => (token === null ? undefined : pushGateway.register(token)))
        .catch(ignoreRefusal);
    }
  }, [isPermitted, pushGateway]);

  return useCallback(
    ({ kind, title, body, subject }: Notification) => {
      if (userId !== null) {
        const path = getSubjectPath(subject);
        pushGateway.send(userId, kind, body, { title, path }).catch(ignoreRefusal);
      }
    },
    [pushGateway, userId],
  );
}
