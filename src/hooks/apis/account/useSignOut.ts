import { useMutation } from '@tanstack/react-query';

import { signOut } from '@/api/generated/auth';
import { clearAccount } from '@/store/authThunks';
import { useAppDispatch } from '@/store/hooks';

/** Revokes the auth token. The phone forgets the account even if the server is unreachable. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => signOut(),
    onSettled: () => dispatch(clearAccount()),
    meta: { errorToast: false, invalidate: false },
  });
}
