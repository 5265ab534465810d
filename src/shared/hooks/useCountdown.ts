import { useNow } from './useNow';

/** Returns the whole seconds until `deadline` (RFC 3339 or epoch milliseconds), at least 0. */
export function useCountdown(deadline: string | number): number {
  const now = useNow(1000);
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - now) / 1000));
}
