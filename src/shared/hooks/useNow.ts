import { useEffect, useState } from 'react';

import { getServerNow } from '@/api/serverClock';

/** Returns the server's time in epoch milliseconds and re-renders every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
