import { useMutation } from '@tanstack/react-query';

import { requestCode } from './requests';

export function useRequestCode() {
  return useMutation({ mutationFn: (email: string) => requestCode({ email }) });
}
