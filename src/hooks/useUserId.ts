import { useAppSelector } from '@/store/hooks';

/** Returns the signed-in user's ID, or null on the sign-in screens. */
export function useUserId(): string | null {
  return useAppSelector((state) => state.auth.userId);
}
