import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { createPersistOptions } from '@/api/persistedCache';
import { createQueryClient } from '@/api/queryClient';
import { useAppSelector, useAppStore } from '@/store/hooks';

/** Gives each account its own cache, so that no data outlives a sign-out. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { isRestored, userId } = useAppSelector((state) => state.auth);
  if (!isRestored) {
    return null;
  }
  if (userId === null) {
    return <SignedOutQueryProvider>{children}</SignedOutQueryProvider>;
  }
  return (
    <AccountQueryProvider key={userId} userId={userId}>
      {children}
    </AccountQueryProvider>
  );
}

function SignedOutQueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function AccountQueryProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const store = useAppStore();
  const [queryClient] = useState(createQueryClient);
  const [unmountController] = useState(() => new AbortController());
  const [persistOptions] = useState(() =>
    createPersistOptions(
      userId,
      () => !unmountController.signal.aborted && store.getState().auth.userId === userId,
    ),
  );
  useEffect(() => () => unmountController.abort(), [unmountController]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

/** Delays the first frame until it can show cached data instead of a loading state. */
function RestoreGate({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}
