import { useMutation } from '@tanstack/react-query';

import { getApiError } from '@/api/errorText';
import { requestCode } from '@/api/generated/auth';

/** The server sends one code per address in this interval. */
export const RESEND_INTERVAL_SECONDS = 30;

function isCodeAlreadySent(error: unknown): boolean {
  const body = getApiError(error);
  return (
    body?.code === 'rate_limited' &&
    Number(body.details?.retryAfterSeconds) <= RESEND_INTERVAL_SECONDS
  );
}

/** Also succeeds when the address has just been sent a code, because that code is still valid. */
export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) =>
      requestCode({ email }).catch((error: unknown) => {
        if (!isCodeAlreadySent(error)) throw error;
      }),
  });
}
