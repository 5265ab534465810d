import { useMutation } from '@tanstack/react-query';

import { clearAccount } from '@/store/authThunks';
import { useAppDispatch } from '@/store/hooks';
import { revokeCurrentToken } from '@/store/revocationThunks';

/** Revokes the auth token. The account is cleared even if the server is unreachable. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => dispatch(revokeCurrentToken()),
    onSettled: () => dispatch(clearAccount()),
    meta: { errorToast: false, invalidate: false },
  });
}
