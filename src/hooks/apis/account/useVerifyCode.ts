import { useMutation } from '@tanstack/react-query';

import { verifyCode } from '@/api/generated/auth';
import { activateAccount } from '@/store/authThunks';
import { useAppDispatch } from '@/store/hooks';

/** Exchanges a code for an auth token and signs the user in. */
export function useVerifyCode(email: string) {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (code: string) => verifyCode({ email, code }),
    onSuccess: ({ token, user }) => dispatch(activateAccount({ token, userId: user.id })),
    meta: { errorToast: false },
  });
}
