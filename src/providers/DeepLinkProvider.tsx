import type { LinkingOptions } from '@react-navigation/native';
import { createContext, useEffect, useMemo, useRef, type ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';

type DeepLinks = Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'>;

export const DeepLinkContext = createContext<DeepLinks>({});

/** Holds the newest deep link until the signed-in navigator mounts, so links survive sign-in. */
export function DeepLinkProvider({ children }: { children: ReactNode }) {
  const { linkSource } = useServices();
  const pendingUrl = useRef<Promise<string | null> | string | null>(null);
  const navigatorListener = useRef<((url: string) => void) | null>(null);

  useEffect(() => {
    pendingUrl.current = linkSource.getLaunchUrl();
    return linkSource.subscribe((url) => {
      if (navigatorListener.current === null) {
        pendingUrl.current = url;
      } else {
        navigatorListener.current(url);
      }
    });
  }, [linkSource]);

  const deepLinks = useMemo<DeepLinks>(
    () => ({
      getInitialURL() {
        const url = pendingUrl.current;
        pendingUrl.current = null;
        return url;
      },
      subscribe(listener) {
        navigatorListener.current = listener;
        return () => {
          navigatorListener.current = null;
        };
      },
    }),
    [],
  );

  return <DeepLinkContext value={deepLinks}>{children}</DeepLinkContext>;
}
