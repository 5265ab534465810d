import { useServerEvents } from '@/hooks/useServerEvents';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundSync() {
  useServerEvents();
  return null;
}
