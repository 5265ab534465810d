import { useMutation } from '@tanstack/react-query';

import { requestCode } from '@/api/generated/auth';

export function useRequestCode() {
  return useMutation({ mutationFn: (email: string) => requestCode({ email }) });
}
